package apitest

import (
	"cmp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"

	"weighpoint/server"
)

// Operation is one operation of the contract.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path is the pattern, such as "/trips/{id}".
	Path string
}

// ListOperations returns every operation of the contract, ordered by operationId.
func ListOperations(t testing.TB) []Operation {
	t.Helper()
	document, err := server.LoadOpenAPI()
	if err != nil {
		t.Fatal(err)
	}
	var operations []Operation
	for path, pathItem := range document.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			operations = append(operations, Operation{Operation: declaration, Method: method, Path: path})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}
