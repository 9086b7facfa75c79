package web_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"

	"weighpoint/server/internal/web"
	"weighpoint/server/test/expect"
)

func getPath(config web.Config, path string) *httptest.ResponseRecorder {
	router := chi.NewRouter()
	web.AddRoutes(router, config)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, path, nil))
	return response
}

func TestRoutesServeTheirContent(t *testing.T) {
	config := web.Config{
		SupportEmail:                   "help@example.com",
		AppleAppID:                     "TEAM.com.example.app",
		AndroidPackageName:             "com.example.app",
		AndroidCertificateFingerprints: []string{"AB:CD"},
	}
	for path, expectedText := range map[string]string{
		"/sign-in/verify":  "Finish signing in",
		"/terms":           "mailto:help@example.com",
		"/privacy":         "mailto:help@example.com",
		"/static/site.css": "--background",
		"/.well-known/apple-app-site-association": `"appIDs":["TEAM.com.example.app"]`,
		"/.well-known/assetlinks.json":            `"package_name":"com.example.app","sha256_cert_fingerprints":["AB:CD"]`,
	} {
		if actual := getPath(config, path).Body.String(); !strings.Contains(actual, expectedText) {
			t.Errorf("%s: expected %q in %s", path, expectedText, actual)
		}
	}
}

func TestAppLinkFilesAreAbsentUntilConfigured(t *testing.T) {
	for _, path := range []string{"/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"} {
		expect.Equal(t, http.StatusNotFound, getPath(web.Config{}, path).Code)
	}
}
