// Package resultpage serves the public scoreboard and standings pages.
package resultpage

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"log/slog"
	"net/http"
	"net/url"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/realtime"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/internal/web"
)

const (
	filesPath = "/results"
	gzipLevel = 4
)

//go:embed templates static
var files embed.FS

var (
	templatesByKind = map[realtime.Kind]pageTemplate{
		realtime.Tournament: mustParseTemplate("templates/scoreboard.html"),
		realtime.Series:     mustParseTemplate("templates/standings.html"),
	}
	unavailablePage = web.MustParsePage(files, nil, "templates/unavailable.html")
)

// A pageTemplate renders the whole page for a request, and its content alone for a live update.
type pageTemplate struct {
	page    *web.Page
	content *template.Template
}

func mustParseTemplate(name string) pageTemplate {
	names := []string{"templates/shared.html", name}
	return pageTemplate{
		page:    web.MustParsePage(files, templateFunctions, names...),
		content: template.Must(template.New("").Funcs(templateFunctions).ParseFS(files, names...)).Lookup("content"),
	}
}

// Pages renders what a guest may see.
type Pages struct {
	service   *tournament.Service
	publicURL url.URL
	logger    *slog.Logger
}

// New returns pages whose link previews refer to publicURL.
func New(service *tournament.Service, publicURL url.URL, logger *slog.Logger) *Pages {
	return &Pages{service: service, publicURL: publicURL, logger: logger}
}

// AddRoutes registers both pages and their static files.
func (p *Pages) AddRoutes(router chi.Router) {
	router = router.With(middleware.Compress(gzipLevel))
	router.Get(tournament.ScoreboardPath+"/{id}", p.createHandler(realtime.Tournament))
	router.Get(tournament.StandingsPath+"/{id}", p.createHandler(realtime.Series))
	router.With(middleware.SetHeader("Cache-Control", "public, max-age=3600")).
		Get(filesPath+"/static/{name}", http.StripPrefix(filesPath, http.FileServerFS(files)).ServeHTTP)
}

// LoadTopic is tournament.Service.LoadTopic that also renders the HTML topics.
func (p *Pages) LoadTopic(ctx context.Context, topic realtime.Topic) (realtime.Snapshot, error) {
	snapshot, err := p.service.LoadTopic(ctx, topic)
	if err != nil || !topic.IsHTML || snapshot.Message.Error != nil {
		return snapshot, err
	}
	view, err := p.buildView(ctx, topic, snapshot.Message)
	if err != nil {
		return realtime.Snapshot{}, err
	}
	var content strings.Builder
	if err := templatesByKind[topic.Kind].content.Execute(&content, view); err != nil {
		return realtime.Snapshot{}, fmt.Errorf("render %s: %w", topic, err)
	}
	snapshot.Message = contract.RealtimeMessage{Type: contract.RealtimeMessageTypeHTML, HTML: new(content.String())}
	return snapshot, nil
}

func (p *Pages) createHandler(kind realtime.Kind) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-cache")
		view, err := p.loadView(r.Context(), kind, chi.URLParam(r, "id"))
		if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
			unavailablePage.Render(
				w,
				r,
				http.StatusNotFound,
				"The link may be incomplete, or the host hasn't published them.",
			)
		} else if err != nil {
			p.logger.ErrorContext(r.Context(), "load result page", "error", err)
			unavailablePage.Render(
				w,
				r,
				http.StatusServiceUnavailable,
				"Something went wrong on our side. Reload the page in a moment.",
			)
		} else {
			templatesByKind[kind].page.Render(w, r, http.StatusOK, view)
		}
	}
}

func (p *Pages) loadView(ctx context.Context, kind realtime.Kind, idText string) (any, error) {
	id, err := uuid.Parse(idText)
	if err != nil {
		return nil, problem.NotFound("The link is incomplete.")
	}
	topic := realtime.Topic{Kind: kind, ID: id, IsHTML: true}
	snapshot, err := p.service.LoadTopic(ctx, topic)
	if err != nil {
		return nil, err
	}
	return p.buildView(ctx, topic, snapshot.Message)
}

func (p *Pages) buildView(ctx context.Context, topic realtime.Topic, message contract.RealtimeMessage) (any, error) {
	if message.Error != nil {
		return nil, problem.NotFound(message.Error.Detail)
	}
	shared := sharedView{
		Topic:    topic.String(),
		ImageURL: p.publicURL.JoinPath(filesPath, "static/preview.png").String(),
	}
	if topic.Kind == realtime.Series {
		series, err := p.service.GetSeries(ctx, uuid.Nil, topic.ID)
		return standingsView{sharedView: shared, Series: series, Standings: *message.Standings}, err
	}
	found, err := p.service.GetTournament(ctx, uuid.Nil, topic.ID)
	return scoreboardView{sharedView: shared, Tournament: found, Scoreboard: *message.Scoreboard}, err
}
