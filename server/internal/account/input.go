package account

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"weighpoint/server/internal/problem"
)

const minDisplayNameLength = 2

// normalizeEmail returns the lower-case form under which an address is stored.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	_, domain, _ := strings.Cut(email, "@")
	// The comparison refuses forms such as "Name <address>", which would evade the per-address limit.
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email ||
		!strings.Contains(domain, ".") {
		return "", problem.Invalid("email", "Enter an e-mail address like you@example.com.")
	}
	return email, nil
}

// normalizeDisplayName collapses white space. The contract enforces the maximum length.
func normalizeDisplayName(input string) (string, error) {
	name := strings.Join(strings.Fields(input), " ")
	if utf8.RuneCountInString(name) < minDisplayNameLength {
		return "", problem.Invalid("displayName", "Use at least 2 characters.")
	}
	if strings.ContainsFunc(name, func(r rune) bool { return unicode.In(r, unicode.Cc, unicode.Bidi_Control) }) {
		return "", problem.Invalid("displayName", "Use only letters, numbers and symbols.")
	}
	return name, nil
}
