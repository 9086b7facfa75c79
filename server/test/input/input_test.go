package input_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"weighpoint/server/test/apitest"
)

// The values are JSON text.
var (
	wrongTypes = []string{`null`, `7`, `"x"`, `[null]`}
	badTexts   = []string{`""`, `"        "`, `"before\u0000after"`, "\"before\xff\xfeafter\"", `"\ud800'\\:*%_&|!"`}
	badNumbers = []string{`0`, `-1`, `0.5`, `1e-320`, `9223372036854775808`, `-1e308`, `1e999`, `NaN`, `Infinity`}
	badDates   = []string{`"0000-01-01"`, `"9999-12-31"`, `"2027-02-30"`}
	badTimes   = []string{
		`"0000-01-01T00:00:00+14:00"`, `"9999-12-31T23:59:59-12:00"`, `"2027-02-30T00:00:00Z"`,
		`"2020-01-01T00:00:00+24:00"`,
	}
)

// refusedOperationIDs need a secret, a store's signature or an empty series, so their service refuses the request.
var refusedOperationIDs = []string{
	"verifySignInToken", "verifySignInCode", "submitReceipt", "receiveAppStoreNotification", "deleteSeries",
}

func listBadValues(tested field, stranger records) []string {
	switch schema := tested.schema; {
	case schema.Format == "uuid":
		strangerID := encodeValue(stranger.idsByKind[tested.kind])
		return slices.Concat(wrongTypes, []string{strangerID, encodeValue(uuid.Nil), encodeValue(uuid.New())})
	case schema.Format == "date":
		return slices.Concat(wrongTypes, badDates)
	case schema.Format == "date-time":
		return slices.Concat(wrongTypes, badTimes)
	case schema.Type.Is(openapi3.TypeString) && schema.MaxLength != nil:
		// Lower-casing or normalising these characters makes them longer.
		longest := encodeValue(strings.Repeat("İ\u0958", min(int(*schema.MaxLength), 1000)/2))
		return slices.Concat(wrongTypes, badTexts, []string{longest})
	case schema.Type.Is(openapi3.TypeString):
		return slices.Concat(wrongTypes, badTexts)
	case schema.Type.Is(openapi3.TypeNumber), schema.Type.Is(openapi3.TypeInteger):
		return slices.Concat(wrongTypes, badNumbers, []string{encodeValue(schema.Min), encodeValue(schema.Max)})
	default:
		return slices.Concat(wrongTypes, []string{`[]`, `{}`})
	}
}

func TestNoInputCausesAnInternalError(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportWaters()
	reader, stranger := createRecords(server), createRecords(server)

	// The operations share a server and its clock, so they run in sequence.
	for _, operation := range apitest.ListOperations(t) {
		if len(operation.Parameters) == 0 && operation.RequestBody == nil {
			continue
		}
		t.Run(operation.OperationID, func(t *testing.T) {
			caller := caller{t: t, server: server, operation: operation, records: reader}
			if operation.Method != http.MethodGet {
				caller.records = createRecords(server)
			}
			for _, tested := range caller.sendValidRequest() {
				// The valid request has deleted its record.
				if operation.Method == http.MethodDelete && tested.schema.Format == "date-time" {
					caller.records = createRecords(server)
				}
				for _, value := range listBadValues(tested, stranger) {
					caller.sendRequest(tested.path, value)
				}
			}
		})
	}
}

// A caller sends one operation's requests on its own records.
type caller struct {
	t         *testing.T
	server    *apitest.Server
	operation apitest.Operation
	records   records
}

// sendValidRequest shows that the requests reach the service, and returns their fields.
func (c *caller) sendValidRequest() []field {
	response, fields := c.sendRequest("", "")
	if response.Status >= http.StatusBadRequest && !slices.Contains(refusedOperationIDs, c.operation.OperationID) {
		c.t.Errorf("valid request: expected success, actual %d: %s", response.Status, response.Body)
	}
	return fields
}

func (c *caller) sendRequest(replacedPath, replacement string) (apitest.Response, []field) {
	client := c.records.user.InTest(c.t)
	builder := requestBuilder{
		operation: c.operation, records: c.records, now: c.server.Clock.Now(),
		replacedPath: replacedPath, replacement: replacement,
	}
	response := builder.sendRequest(client)
	responses := []apitest.Response{response}

	// An accepted value must not break the reads that are computed from it.
	if response.Status < http.StatusBadRequest && c.operation.RequestBody != nil {
		standingsPath := "/series/" + c.records.idsByKind["series"] + "/standings"
		responses = append(responses, client.Get("/insights"), client.Get(standingsPath))
	}
	for _, actual := range responses {
		if actual.Status == http.StatusInternalServerError {
			c.t.Errorf("%s = %.60q: expected no internal error, actual %s", replacedPath, replacement, actual.Body)
		}
	}
	return response, builder.fields
}
