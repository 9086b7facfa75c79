// Package respond writes the responses of the fakes.
package respond

import (
	"encoding/json"
	"net/http"
)

// Object is a JSON object.
type Object = map[string]any

// WithJSON writes body as JSON.
func WithJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // The only failure is a client that has disconnected.
}
