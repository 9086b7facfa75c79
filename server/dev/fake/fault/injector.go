// Package fault makes a fake provider misbehave on request, and counts its calls.
package fault

import (
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"
)

// Mode is how a provider behaves.
type Mode string

// The modes of an Injector.
const (
	Healthy     Mode = "healthy"
	Slow        Mode = "slow" // Requests wait until the client disconnects or the mode changes.
	Failing     Mode = "failing"
	RateLimited Mode = "rateLimited"
	Garbage     Mode = "garbage" // Status 200 with a body that is not JSON.
)

// IsValid reports whether m is one of the modes above.
func (m Mode) IsValid() bool {
	return slices.Contains([]Mode{Healthy, Slow, Failing, RateLimited, Garbage}, m)
}

// Provider is a fake that can also fail in its service's own wire format.
type Provider interface {
	http.Handler
	WriteFailure(writer http.ResponseWriter)
	WriteRateLimit(writer http.ResponseWriter)
}

type stub struct {
	urlPart string
	status  int
	body    string
}

// Injector is an http.Handler in front of a Provider.
type Injector struct {
	provider Provider

	mutex         sync.Mutex
	mode          Mode
	modeChanged   chan struct{}
	stubs         []stub
	isRecording   bool
	requestedURLs []string
}

// NewInjector returns a healthy Injector.
func NewInjector(provider Provider) *Injector {
	return &Injector{provider: provider, mode: Healthy, modeChanged: make(chan struct{})}
}

// GetMode returns the current mode.
func (i *Injector) GetMode() Mode {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.mode
}

// SetMode changes the mode and releases the requests that Slow holds.
func (i *Injector) SetMode(mode Mode) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.mode = mode
	close(i.modeChanged)
	i.modeChanged = make(chan struct{})
}

// StubResponse gives a fixed response to each request whose path or query contains urlPart.
func (i *Injector) StubResponse(urlPart string, status int, body string) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.stubs = append(i.stubs, stub{urlPart: urlPart, status: status, body: body})
}

// ClearStubs undoes StubResponse.
func (i *Injector) ClearStubs() {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.stubs = nil
}

// StartRecording clears the record of requests and enables it.
func (i *Injector) StartRecording() {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.isRecording, i.requestedURLs = true, nil
}

// CountRequests counts the recorded requests whose path or query contains urlPart.
func (i *Injector) CountRequests(urlPart string) int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	count := 0
	for _, requestedURL := range i.requestedURLs {
		if strings.Contains(requestedURL, urlPart) {
			count++
		}
	}
	return count
}

func (i *Injector) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	i.mutex.Lock()
	mode, modeChanged, stubs := i.mode, i.modeChanged, i.stubs
	if i.isRecording {
		i.requestedURLs = append(i.requestedURLs, request.RequestURI)
	}
	i.mutex.Unlock()

	switch mode {
	case Failing:
		i.provider.WriteFailure(writer)
	case RateLimited:
		// Short, so that the client's pause ends soon after the mode is reset.
		writer.Header().Set("Retry-After", "2")
		i.provider.WriteRateLimit(writer)
	case Garbage:
		_, _ = io.WriteString(writer, "<html><body>Scheduled maintenance")
	case Slow:
		select {
		case <-modeChanged:
			i.serveHealthy(writer, request, stubs)
		case <-request.Context().Done():
		}
	case Healthy:
		i.serveHealthy(writer, request, stubs)
	}
}

func (i *Injector) serveHealthy(writer http.ResponseWriter, request *http.Request, stubs []stub) {
	for _, stub := range stubs {
		if strings.Contains(request.RequestURI, stub.urlPart) {
			writer.WriteHeader(stub.status)
			_, _ = io.WriteString(writer, stub.body)
			return
		}
	}
	i.provider.ServeHTTP(writer, request)
}
