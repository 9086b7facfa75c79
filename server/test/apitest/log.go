package apitest

import (
	"strings"
	"sync"
)

// Log collects a server's log records. The zero value is ready to use.
type Log struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (l *Log) Write(record []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(record)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}
