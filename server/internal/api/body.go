package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"weighpoint/server/internal/problem"
)

// validateJSONBody checks the body against schema and replaces it with the value that was checked. The handler must
// not decode the original, because encoding/json would let an unchecked "NAME" overwrite a checked "name".
func validateJSONBody(r *http.Request, schema *openapi3.Schema) error {
	content, err := io.ReadAll(r.Body)
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	var value any
	if err != nil || json.Unmarshal(content, &value) != nil {
		return problem.Malformed("The request body must be JSON.")
	}

	value = pruneValue(schema, value)
	// The default message holds the schema and the value, and is built for every error below an allOf.
	shortMessages := openapi3.SetSchemaErrorMessageCustomizer(func(err *openapi3.SchemaError) string {
		return err.SchemaField
	})
	if err := schema.VisitJSON(value, openapi3.VisitAsRequest(), openapi3.MultiErrors(), shortMessages); err != nil {
		return convertValidationError(err)
	}

	if content, err = json.Marshal(value); err != nil {
		return fmt.Errorf("encode request body: %w", err)
	}
	r.Body = io.NopCloser(bytes.NewReader(content))
	return nil
}

// pruneValue removes undeclared properties, and cuts an array to one item past its limit, which bounds the number
// of errors that the validator builds.
func pruneValue(schema *openapi3.Schema, value any) any {
	switch value := value.(type) {
	case map[string]any:
		for name, member := range value {
			if property := findProperty(schema, name); property != nil {
				value[name] = pruneValue(property, member)
			} else {
				delete(value, name)
			}
		}
	case []any:
		if schema.MaxItems != nil {
			value = value[:min(len(value), int(*schema.MaxItems)+1)]
		}
		if schema.Items != nil {
			for index, item := range value {
				value[index] = pruneValue(schema.Items.Value, item)
			}
		}
		return value
	}
	return value
}

func findProperty(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property, isDeclared := schema.Properties[name]; isDeclared {
		return property.Value
	}
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return nil
}
