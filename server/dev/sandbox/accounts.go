package sandbox

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"weighpoint/server/dev/fake/respond"
	"weighpoint/server/dev/fake/smtp"
	"weighpoint/server/internal/account"
	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/mail"
)

// AccountFakes stand in for the mail provider and the photo bucket.
type AccountFakes struct {
	SMTP           *smtp.Server
	MediaDirectory string
}

// SessionRequest is the body of POST /dev/sessions. An omitted field keeps the user's current value.
type SessionRequest struct {
	Email       string  `json:"email"`
	IsPro       *bool   `json:"isPro"`
	IsLapsed    bool    `json:"isLapsed"`
	DisplayName *string `json:"displayName"`
}

func (s *Sandbox) startAccountFakes() error {
	server, err := smtp.Start()
	if err != nil {
		return err
	}
	s.SMTP = server
	s.cleanups = append(s.cleanups, server.Close)

	// Named after the database, so that photos last as long as their rows and processes share them.
	s.MediaDirectory = filepath.Join(os.TempDir(), "weighpoint-media", s.options.Pool.Config().ConnConfig.Database)
	bucketURL := url.URL{Scheme: "file", Path: filepath.ToSlash(s.MediaDirectory), RawQuery: "create_dir=true"}
	s.cleanups = append(s.cleanups, func() { _ = os.Remove(s.MediaDirectory) }) // Succeeds only if it is empty.

	s.environment["MEDIA_BUCKET_URL"] = bucketURL.String()
	s.environment["SMTP_HOST"] = server.Address().IP.String()
	s.environment["SMTP_PORT"] = strconv.Itoa(server.Address().Port)
	s.environment["SMTP_REQUIRE_TLS"] = "false"
	s.environment["MAIL_FROM"] = "Weighpoint <hello@weighpoint.example>"
	s.environment["SUPPORT_EMAIL"] = "support@weighpoint.example"

	s.devRouter.Post("/sessions", s.createTestSession)
	s.devRouter.Get("/mail", s.serveLastMail)
	return nil
}

func (s *Sandbox) createTestSession(w http.ResponseWriter, r *http.Request) {
	var request SessionRequest
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
		http.Error(w, "decode body: "+err.Error(), http.StatusBadRequest)
		return
	}
	session, err := s.OpenTestSession(r.Context(), request)
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	respond.WithJSON(w, http.StatusOK, session)
}

// OpenTestSession signs in without mail, creating the user if necessary.
func (s *Sandbox) OpenTestSession(ctx context.Context, request SessionRequest) (contract.Session, error) {
	now := s.Clock.Now()
	session, err := account.OpenSession(ctx, db.New(s.Pool), request.Email, now)
	if err != nil {
		return contract.Session{}, err
	}

	if request.IsLapsed || request.IsPro != nil {
		_, err := s.Pool.Exec(
			ctx,
			"UPDATE users SET pro_until = $1 WHERE id = $2",
			request.getProUntil(now),
			session.User.ID,
		)
		if err != nil {
			return contract.Session{}, fmt.Errorf("set pro_until: %w", err)
		}
	}
	session.User, err = s.Accounts.UpdateUser(
		ctx,
		session.User.ID,
		contract.UserUpdate{DisplayName: request.DisplayName},
	)
	return session, err
}

func (r SessionRequest) getProUntil(now time.Time) *time.Time {
	switch {
	case r.IsLapsed:
		return new(now.AddDate(0, 0, -7))
	case *r.IsPro:
		return new(now.AddDate(1, 0, 0))
	default:
		return nil
	}
}

// serveLastMail answers with the newest message, optionally to the address in ?to=, or with null.
func (s *Sandbox) serveLastMail(w http.ResponseWriter, r *http.Request) {
	var lastMessage *mail.Message
	for _, message := range s.SMTP.ListMessages() {
		if recipient := r.FormValue("to"); recipient == "" || recipient == message.To {
			lastMessage = &message
		}
	}
	respond.WithJSON(w, http.StatusOK, lastMessage)
}
