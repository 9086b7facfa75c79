// Package web serves the HTML pages that open outside the app, and holds the layout that they share.
package web

import (
	"bytes"
	"embed"
	"html/template"
	"io/fs"
	"log/slog"
	"net/http"
)

//go:embed templates static
var files embed.FS

const contentSecurityPolicy = "default-src 'self'; base-uri 'none'; form-action 'self'"

// Page is a template inside the shared layout.
type Page struct {
	template *template.Template
}

// MustParsePage parses the named files, which define "title" and "content", and optionally "head".
// It panics on a syntax error, so call it when initialising a package variable. functions may be nil.
func MustParsePage(pageFiles fs.FS, functions template.FuncMap, names ...string) *Page {
	layout := template.Must(template.New("layout.html").Funcs(functions).ParseFS(files, "templates/layout.html"))
	return &Page{template: template.Must(layout.ParseFS(pageFiles, names...))}
}

// Render writes the page with the given status. Inline scripts and styles are blocked.
func (p *Page) Render(w http.ResponseWriter, r *http.Request, status int, data any) {
	// Buffered, so that a template error does not leave half a page behind a 200.
	var body bytes.Buffer
	if err := p.template.Execute(&body, data); err != nil {
		slog.ErrorContext(r.Context(), "render page", "error", err)
		http.Error(w, "This page is unavailable. Try again.", http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.WriteHeader(status)
	_, _ = body.WriteTo(w) // Fails only if the client has disconnected.
}
