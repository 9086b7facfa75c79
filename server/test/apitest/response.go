package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"weighpoint/server"
	"weighpoint/server/internal/contract"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// ExpectStatus ends the test unless the status is expected.
func (r Response) ExpectStatus(expected int) Response {
	r.t.Helper()
	if r.Status != expected {
		r.t.Fatalf("status: expected %d, actual %d: %s", expected, r.Status, r.Body)
	}
	return r
}

// ExpectFieldError ends the test unless the response is a 422 that names field. It returns the field's message.
func (r Response) ExpectFieldError(field string) string {
	r.t.Helper()
	if fields := DecodeProblem(r.ExpectStatus(http.StatusUnprocessableEntity)).Errors; fields != nil {
		for _, fieldError := range *fields {
			if fieldError.Field == field {
				return fieldError.Message
			}
		}
	}
	r.t.Fatalf("expected an error for field %q, actual %s", field, r.Body)
	return ""
}

// Decode ends the test unless the response succeeded, and returns its JSON body.
func Decode[Body any](r Response) Body {
	r.t.Helper()
	if r.Status >= http.StatusBadRequest {
		r.t.Fatalf("status: expected success, actual %d: %s", r.Status, r.Body)
	}
	return decodeJSON[Body](r)
}

// DecodeProblem returns the body of an error response.
func DecodeProblem(r Response) contract.Problem {
	r.t.Helper()
	return decodeJSON[contract.Problem](r)
}

func decodeJSON[Body any](r Response) Body {
	r.t.Helper()
	var body Body
	if err := json.Unmarshal(r.Body, &body); err != nil {
		r.t.Fatalf("decode %q: %v", r.Body, err)
	}
	return body
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func checkContract(request *http.Request, response Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return nil //nolint:nilerr // Web pages and /dev routes are outside the contract.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request:    request,
			PathParams: pathParameters,
			Route:      route,
		},
		Status: response.Status,
		Header: response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
