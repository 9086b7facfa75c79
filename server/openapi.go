// Package server holds the API contract and the directives that generate code from it and from the SQL.
package server

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate sh -c "go tool -modfile=tools/generate/go.mod yq eval-all --from-file openapi/merge.yq openapi/*.yaml > openapi.yaml"
//go:generate go tool -modfile=tools/generate/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/generate/go.mod sqlc generate

//go:embed openapi.yaml
var openAPISource []byte

// LoadOpenAPI parses openapi.yaml once per process. Callers must not modify the document.
var LoadOpenAPI = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(openAPISource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
})
