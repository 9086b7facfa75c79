package apitest

import (
	"github.com/google/uuid"

	"weighpoint/server/dev/sandbox"
)

// User is a signed-in client with its account.
type User struct {
	*Client

	ID    uuid.UUID
	Email string
	Token string
}

// CreateFreeUser signs in a new user who never had Pro.
func (s *Server) CreateFreeUser() User {
	s.t.Helper()
	return s.SignIn(sandbox.SessionRequest{})
}

// CreateProUser signs in a new user whose Pro ends in a year.
func (s *Server) CreateProUser() User {
	s.t.Helper()
	return s.SignIn(sandbox.SessionRequest{IsPro: new(true)})
}

// CreateLapsedUser signs in a new user whose Pro ended a week ago.
func (s *Server) CreateLapsedUser() User {
	s.t.Helper()
	return s.SignIn(sandbox.SessionRequest{IsLapsed: true})
}

// SignIn opens a session without mail. An empty Email creates a new user.
func (s *Server) SignIn(request sandbox.SessionRequest) User {
	s.t.Helper()
	if request.Email == "" {
		request.Email = uuid.NewString() + "@example.com"
	}
	session, err := s.OpenTestSession(s.t.Context(), request)
	if err != nil {
		s.t.Fatal(err)
	}
	return User{
		Client: s.Guest().WithToken(session.Token),
		ID:     session.User.ID,
		Email:  session.User.Email,
		Token:  session.Token,
	}
}

// LapsePro ends the user's Pro without moving the clock.
func (s *Server) LapsePro(user User) {
	s.t.Helper()
	s.SignIn(sandbox.SessionRequest{Email: user.Email, IsLapsed: true})
}
