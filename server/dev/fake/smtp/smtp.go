// Package smtp is an SMTP server that keeps the mail it receives in memory.
package smtp

import (
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"

	gosmtp "github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"weighpoint/server/internal/mail"
)

// Server is a running fake.
type Server struct {
	server   *gosmtp.Server
	listener net.Listener
	address  *net.TCPAddr

	mutex     sync.Mutex
	messages  []mail.Message
	isFailing bool
}

// Start listens on a free loopback port.
func Start() (*Server, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	fake := &Server{listener: listener, address: listener.Addr().(*net.TCPAddr)}
	fake.server = gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) {
		return &session{fake: fake}, nil
	}))
	go func() { _ = fake.server.Serve(listener) }() // Returns when Close is called.
	return fake, nil
}

// Close stops the server.
func (s *Server) Close() {
	_ = s.server.Close()
	_ = s.listener.Close() // Serve may not have registered the listener yet.
}

// Address returns the listening address.
func (s *Server) Address() *net.TCPAddr { return s.address }

// SetFailing makes the server refuse every recipient with a temporary error.
func (s *Server) SetFailing(isFailing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isFailing = isFailing
}

// ListMessages returns the received messages, oldest first.
func (s *Server) ListMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

func (s *Server) addMessage(message mail.Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
}

// session implements gosmtp.Session for one connection.
type session struct {
	fake      *Server
	recipient string
}

func (*session) Mail(string, *gosmtp.MailOptions) error { return nil }
func (*session) Reset()                                 {}
func (*session) Logout() error                          { return nil }

func (s *session) Rcpt(recipient string, _ *gosmtp.RcptOptions) error {
	s.fake.mutex.Lock()
	defer s.fake.mutex.Unlock()
	if s.fake.isFailing {
		return &gosmtp.SMTPError{Code: 451, Message: "Mailbox " + recipient + " is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	message := mail.Message{To: s.recipient, Subject: strings.Join(parsed.GetGenHeader(gomail.HeaderSubject), "")}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return fmt.Errorf("read message part: %w", err)
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			message.HTML = string(content)
		} else {
			message.Text = string(content)
		}
	}
	s.fake.addMessage(message)
	return nil
}
