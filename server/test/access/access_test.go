package access_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"weighpoint/server"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// ownerCase arranges a record as owner and returns the response to stranger's attempt on it.
type ownerCase func(t *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response

type operation struct {
	*openapi3.Operation
	method string
	path   string
}

var pathParameter = regexp.MustCompile(`\{\w+\}`)

func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := server.LoadOpenAPI()
	expect.NoError(t, err)
	var operations []operation
	for pattern, pathItem := range document.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			operations = append(operations, operation{declaration, method, pathParameter.ReplaceAllString(pattern, uuid.NewString())})
		}
	}
	return operations
}

func getAccessRefusal(response apitest.Response) contract.ProblemCode {
	if response.Status != http.StatusUnauthorized && response.Status != http.StatusForbidden {
		return ""
	}
	return apitest.DecodeProblem(response).Code
}

func TestEveryOperationEnforcesItsDeclaredAccess(t *testing.T) {
	t.Parallel()
	const admitted, signIn, upgrade = "", contract.ProblemCodeUnauthenticated, contract.ProblemCodeProRequired
	// The columns are guest, expired session, free, lapsed and Pro.
	refusalsByAccess := map[any][]contract.ProblemCode{
		"guest":       {admitted, admitted, admitted, admitted, admitted},
		"signedIn":    {signIn, signIn, admitted, admitted, admitted},
		"proOrLapsed": {signIn, signIn, upgrade, admitted, admitted},
		"pro":         {signIn, signIn, upgrade, upgrade, admitted},
	}
	testServer := apitest.Start(t)

	for _, tested := range listOperations(t) {
		// Each operation gets new users, because some end the session or the account.
		callers := []*apitest.Client{
			testServer.Guest(),
			testServer.Guest().WithToken("expired"),
			testServer.CreateFreeUser().Client,
			testServer.CreateLapsedUser().Client,
			testServer.CreateProUser().Client,
		}
		t.Run(tested.OperationID, func(t *testing.T) {
			var actual []contract.ProblemCode
			for _, caller := range callers {
				actual = append(actual, getAccessRefusal(caller.InTest(t).Send(tested.method, tested.path, nil)))
			}
			expect.Equal(t, refusalsByAccess[tested.Extensions["x-access"]], actual)
		})
	}
}

func TestEveryOwnerOperationRefusesStranger(t *testing.T) {
	t.Parallel()
	cases := map[string]ownerCase{}
	for _, featureCases := range []map[string]ownerCase{accountOwnerCases, billingOwnerCases, logbookOwnerCases, tournamentOwnerCases} {
		maps.Copy(cases, featureCases)
	}
	refusalStatuses := []int{http.StatusForbidden, http.StatusNotFound, http.StatusConflict, http.StatusUnprocessableEntity}

	for _, tested := range listOperations(t) {
		if tested.Extensions["x-owner"] != true {
			continue
		}
		t.Run(tested.OperationID, func(t *testing.T) {
			t.Parallel()
			attemptAsStranger, hasCase := cases[tested.OperationID]
			if !hasCase {
				t.Fatal("the operation declares x-owner but has no ownerCase")
			}
			testServer := apitest.Start(t)

			response := attemptAsStranger(t, testServer, testServer.CreateProUser().Client, testServer.CreateProUser().Client)

			if !slices.Contains(refusalStatuses, response.Status) {
				t.Errorf("status: expected one of %v, actual %d: %s", refusalStatuses, response.Status, response.Body)
			}
		})
	}
}
