package input_test

import (
	"fmt"
	"net/http"
	"runtime"
	"strings"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const megabyte = 1 << 20

func postJSON(client *apitest.Client, path, body string) apitest.Response {
	return client.SendBytes(http.MethodPost, path, "application/json", []byte(body))
}

func TestJSONBodyIsLimitedTo1MB(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t).Guest()
	body := `{"email": "angler@example.com"}`
	body += strings.Repeat(" ", megabyte-len(body))

	postJSON(guest, "/auth/link", body).ExpectStatus(http.StatusNoContent)
	refusal := postJSON(guest, "/auth/link", body+" ").ExpectStatus(http.StatusRequestEntityTooLarge)

	expect.Equal(t, "That is too large to send. The limit is 1 MB.", apitest.DecodeProblem(refusal).Detail)
}

func TestEveryPageIsLimitedTo100Rows(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateProUser()

	for _, operation := range apitest.ListOperations(t) {
		if operation.Parameters.GetByInAndName("query", "limit") == nil {
			continue
		}
		path := strings.Replace(operation.Path, "{id}", user.ID.String(), 1) + "?q=lake&limit="
		user.Get(path + "100").ExpectStatus(http.StatusOK)
		expect.Equal(t, "Enter 100 or less.", user.Get(path+"101").ExpectFieldError("limit"))
	}
}

func TestEverySearchIsLimitedTo100Characters(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateProUser()

	for _, operation := range apitest.ListOperations(t) {
		if operation.Parameters.GetByInAndName("query", "q") == nil {
			continue
		}
		path := operation.Path + "?q=" + strings.Repeat("%C3%A9", 100)
		user.Get(path).ExpectStatus(http.StatusOK)
		expect.Equal(t, "Use at most 100 characters.", user.Get(path+"e").ExpectFieldError("q"))
	}
}

// It measures the whole process, so it does not run in parallel.
func TestOverlongListIsRefusedWithBoundedMemory(t *testing.T) {
	user := apitest.Start(t).CreateProUser()
	body := `{"catches": [{}` + strings.Repeat(",{}", megabyte/3-10) + `]}`
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	postJSON(user.Client, "/trips", body).ExpectFieldError("catches")
	runtime.ReadMemStats(&after)

	if actual := (after.TotalAlloc - before.TotalAlloc) / megabyte; actual > 100 {
		t.Errorf("allocated memory: expected at most 100 MB, actual %d MB", actual)
	}
}

func TestPropertyInAnotherCaseCannotEvadeItsLimit(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()
	body := fmt.Sprintf(`{"name": "River Trail", "year": 2027, "NAME": %q}`, strings.Repeat("x", 61))

	series := apitest.Decode[contract.Series](postJSON(user.Client, "/series", body))

	expect.Equal(t, "River Trail", series.Name)
}
