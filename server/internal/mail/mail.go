// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the SMTP settings.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT"          envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// RequireTLS is false only for a relay on the same host or private network.
	RequireTLS bool   `env:"SMTP_REQUIRE_TLS"   envDefault:"true"`
	From       string `env:"MAIL_FROM,notEmpty"`
}

// Message is one mail to one recipient. HTML is optional.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Sender delivers messages, opening one SMTP connection for each.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config without connecting.
func NewSender(config Config) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port)}
	if !config.RequireTLS {
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	}
	if config.Port == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for host %q: %w", config.Host, err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// Send delivers message now. Call it from a job, so that a failure is retried.
func (s *Sender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := envelope.From(s.from); err != nil {
		return fmt.Errorf("set sender %q: %w", s.from, err)
	}
	if err := envelope.To(message.To); err != nil {
		return errInvalidRecipient
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	}

	if err := s.client.DialAndSendWithContext(ctx, envelope); err != nil {
		return fmt.Errorf("send mail: %w", redactRecipient(err))
	}
	return nil
}

// The parser's own error quotes the address, which must stay out of logs.
var errInvalidRecipient = errors.New("recipient is not a valid address")

// redactRecipient replaces a delivery error, whose text names the recipient, with its reason and SMTP code.
func redactRecipient(err error) error {
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("%s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
