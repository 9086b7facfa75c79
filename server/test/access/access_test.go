package access_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// ownerCase arranges a record as owner and returns the response to stranger's attempt on it.
type ownerCase func(t *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response

var pathParameter = regexp.MustCompile(`\{\w+\}`)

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
	server := apitest.Start(t)

	for _, tested := range apitest.ListOperations(t) {
		// Each operation gets new users, because some end the session or the account.
		callers := []*apitest.Client{
			server.Guest(),
			server.Guest().WithToken("expired"),
			server.CreateFreeUser().Client,
			server.CreateLapsedUser().Client,
			server.CreateProUser().Client,
		}
		t.Run(tested.OperationID, func(t *testing.T) {
			path := pathParameter.ReplaceAllString(tested.Path, uuid.NewString())
			var actual []contract.ProblemCode
			for _, caller := range callers {
				actual = append(actual, getAccessRefusal(caller.InTest(t).Send(tested.Method, path, nil)))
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
	refusalStatuses := []int{
		http.StatusForbidden,
		http.StatusNotFound,
		http.StatusConflict,
		http.StatusUnprocessableEntity,
	}

	for _, tested := range apitest.ListOperations(t) {
		if tested.Extensions["x-owner"] != true {
			continue
		}
		t.Run(tested.OperationID, func(t *testing.T) {
			t.Parallel()
			attemptAsStranger, hasCase := cases[tested.OperationID]
			if !hasCase {
				t.Fatal("the operation declares x-owner but has no ownerCase")
			}
			server := apitest.Start(t)

			response := attemptAsStranger(t, server, server.CreateProUser().Client, server.CreateProUser().Client)

			if !slices.Contains(refusalStatuses, response.Status) {
				t.Errorf("status: expected one of %v, actual %d: %s", refusalStatuses, response.Status, response.Body)
			}
		})
	}
}
