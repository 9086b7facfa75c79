package web

import (
	"encoding/json"
	"net/http"

	"github.com/go-chi/chi/v5"
)

// SignInPath is both the landing page of a sign-in link and the app's route for it.
const SignInPath = "/sign-in/verify"

// Config names the operator and the app builds that may open this server's links.
type Config struct {
	SupportEmail string `env:"SUPPORT_EMAIL,notEmpty"`
	// AppleAppID is "<team ID>.<bundle ID>".
	AppleAppID                     string   `env:"APPLE_APP_ID"`
	AndroidPackageName             string   `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// AddRoutes registers the sign-in landing page, the legal pages, the static files and the app link files.
func AddRoutes(router chi.Router, config Config) {
	router.Get(SignInPath, createPageHandler("templates/sign_in.html", config))
	router.Get("/terms", createPageHandler("templates/terms.html", config))
	router.Get("/privacy", createPageHandler("templates/privacy.html", config))
	router.Get("/static/{name}", serveStaticFile)

	if config.AppleAppID != "" {
		router.Get("/.well-known/apple-app-site-association", createJSONHandler(buildAppleAssociation(config)))
	}
	if config.AndroidPackageName != "" {
		router.Get("/.well-known/assetlinks.json", createJSONHandler(buildAndroidAssetLinks(config)))
	}
}

func createPageHandler(name string, config Config) http.HandlerFunc {
	page := MustParsePage(files, nil, name)
	return func(w http.ResponseWriter, r *http.Request) {
		page.Render(w, r, http.StatusOK, config)
	}
}

func serveStaticFile(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=3600")
	http.FileServerFS(files).ServeHTTP(w, r)
}

func createJSONHandler(document any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(document) // Fails only if the client has disconnected.
	}
}

type jsonObject = map[string]any

func buildAppleAssociation(config Config) jsonObject {
	return jsonObject{
		"applinks": jsonObject{
			"details": []jsonObject{{
				"appIDs":     []string{config.AppleAppID},
				"components": []jsonObject{{"/": SignInPath}, {"/": "/scoreboards/*"}, {"/": "/standings/*"}},
			}},
		},
	}
}

func buildAndroidAssetLinks(config Config) []jsonObject {
	return []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": jsonObject{
			"namespace":                "android_app",
			"package_name":             config.AndroidPackageName,
			"sha256_cert_fingerprints": config.AndroidCertificateFingerprints,
		},
	}}
}
