package api

import (
	"context"
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"weighpoint/server"
)

const defaultMaxBodyBytes = 1 << 20

// operation is what the contract declares about one route.
type operation struct {
	route        *routers.Route
	access       accessLevel
	maxBodyBytes int64
}

// operationIndex maps a method and route pattern, such as "GET /trips/{id}", to its operation.
type operationIndex map[string]operation

// loadOperations fails on an operation without a known x-access, so that none is public by omission.
func loadOperations() (operationIndex, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	index := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			access, err := parseAccessLevel(declaration.Extensions["x-access"])
			if err != nil {
				return nil, fmt.Errorf("operation %s: %w", declaration.OperationID, err)
			}
			maxBodyBytes, isDeclared := declaration.Extensions["x-max-body-bytes"].(float64)
			if !isDeclared {
				maxBodyBytes = defaultMaxBodyBytes
			}
			index[method+" "+path] = operation{
				route: &routers.Route{
					Spec:      document,
					Path:      path,
					PathItem:  pathItem,
					Method:    method,
					Operation: declaration,
				},
				access:       access,
				maxBodyBytes: int64(maxBodyBytes),
			}
		}
	}
	return index, nil
}

type operationContextKey struct{}

func (index operationIndex) attachOperation(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		matched := index[r.Method+" "+chi.RouteContext(r.Context()).RoutePattern()]
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), operationContextKey{}, matched)))
	})
}

func getOperation(r *http.Request) operation {
	return r.Context().Value(operationContextKey{}).(operation)
}
