package account

import (
	"context"
	"crypto/rand"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/mail"
	"weighpoint/server/internal/web"
)

//go:embed templates
var templateFiles embed.FS

var (
	signInText = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in.txt"))
	signInHTML = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in.html"))
)

// SignInMailArgs queues the mail for one row of sign_in_tokens.
type SignInMailArgs struct {
	TokenID uuid.UUID `json:"tokenId"`
}

// Kind implements river.JobArgs.
func (SignInMailArgs) Kind() string { return "send_sign_in_mail" }

// SendSignInMail generates the token and code, stores their hashes and mails them.
// A retry replaces the secrets of the attempt that failed.
func (s *Service) SendSignInMail(ctx context.Context, args SignInMailArgs) error {
	token := rand.Text()
	code, err := generateSignInCode()
	if err != nil {
		return err
	}
	email, err := s.queries.SetSignInSecrets(ctx, db.SetSignInSecretsParams{
		ID:        args.TokenID,
		TokenHash: hashSecret(token),
		CodeHash:  hashSecret(code),
		Now:       s.clock.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The token expired while SMTP was down, so its mail is useless.
	}
	if err != nil {
		return fmt.Errorf("store sign-in secrets: %w", err)
	}

	// Browsers do not send the fragment, which keeps the token out of proxy logs.
	link := s.publicURL
	link.Path, link.Fragment = web.SignInPath, "token="+token
	message, err := renderSignInMail(email, link.String(), code)
	if err != nil {
		return err
	}
	return s.sender.Send(ctx, message)
}

func renderSignInMail(email, link, code string) (mail.Message, error) {
	data := struct{ Link, Code string }{Link: link, Code: code}
	var text, html strings.Builder
	if err := errors.Join(signInText.Execute(&text, data), signInHTML.Execute(&html, data)); err != nil {
		return mail.Message{}, fmt.Errorf("render sign-in mail: %w", err)
	}
	return mail.Message{To: email, Subject: "Sign in to Weighpoint", Text: text.String(), HTML: html.String()}, nil
}
