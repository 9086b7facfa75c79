package api

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
)

const (
	invalidValueMessage = "This value isn't valid."
	requiredMessage     = "This is required."
	maxFieldErrorCount  = 20
)

// validateRequest checks the body size, the parameters and a JSON body against the contract.
func (s *Server) validateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, getOperation(r).maxBodyBytes)
		if err := checkRequest(r); err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func checkRequest(r *http.Request) error {
	matched := getOperation(r)
	if r.ContentLength > matched.maxBodyBytes {
		return &http.MaxBytesError{Limit: matched.maxBodyBytes}
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: getPathParameters(r),
		Route:      matched.route,
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	// openapi3filter.ValidateRequest would read a whole upload into memory for its security check.
	var parameterErrors openapi3.MultiError
	for _, parameter := range matched.route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			parameterErrors = append(parameterErrors, err)
		}
	}
	if len(parameterErrors) > 0 {
		return convertValidationError(parameterErrors)
	}
	// The media service streams an upload and checks it itself.
	if body := matched.route.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return validateJSONBody(r, body.Value.Content["application/json"].Schema.Value)
	}
	return nil
}

func getPathParameters(r *http.Request) map[string]string {
	parameters := chi.RouteContext(r.Context()).URLParams
	values := make(map[string]string, len(parameters.Keys))
	for index, key := range parameters.Keys {
		values[key] = parameters.Values[index]
	}
	return values
}

func convertValidationError(err error) error {
	fields := collectFieldErrors(err, "")
	if len(fields) == 0 {
		return problem.Malformed("The request could not be read.")
	}
	return problem.InvalidFields(fields[:min(len(fields), maxFieldErrorCount)])
}

// collectFieldErrors flattens the validator's error tree. parameterName is empty inside the body.
func collectFieldErrors(err error, parameterName string) []contract.FieldError {
	switch node := err.(type) { //nolint:errorlint // errors.As would skip the levels that carry the field name.
	case openapi3.MultiError:
		var fields []contract.FieldError
		for _, child := range node {
			fields = append(fields, collectFieldErrors(child, parameterName)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			parameterName = node.Parameter.Name
		}
		return collectFieldErrors(node.Err, parameterName)
	case *openapi3.SchemaError:
		// An allOf error only wraps the errors of its parts, which name the fields.
		if causes, ok := errors.AsType[openapi3.MultiError](node.Origin); ok && node.SchemaField == "allOf" {
			return collectFieldErrors(causes, parameterName)
		}
		field := parameterName
		if field == "" {
			field = strings.Join(node.JSONPointer(), ".")
		}
		return []contract.FieldError{{Field: field, Message: describeSchemaError(node)}}
	}
	if parameterName == "" {
		return nil
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return []contract.FieldError{{Field: parameterName, Message: requiredMessage}}
	}
	return []contract.FieldError{{Field: parameterName, Message: invalidValueMessage}}
}

func describeSchemaError(err *openapi3.SchemaError) string {
	switch schema := err.Schema; err.SchemaField {
	case "required", "nullable":
		return requiredMessage
	case "minLength":
		if schema.MinLength == 1 {
			return requiredMessage
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Enter %g or more.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Enter %g or less.", *schema.Max)
	case "maxItems":
		return fmt.Sprintf("The limit is %d.", *schema.MaxItems)
	default:
		return invalidValueMessage
	}
}
