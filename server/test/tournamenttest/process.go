package tournamenttest

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// Process is the release binary, running on the database and fakes of an apitest.Server.
type Process struct {
	URL        string
	MetricsURL string

	t           testing.TB
	binaryPath  string
	environment []string
	command     *exec.Cmd
}

// StartProcess builds the binary and runs it until the test ends.
func StartProcess(t testing.TB, server *apitest.Server) *Process {
	t.Helper()
	port, metricsAddress := apitest.FindFreePort(t), "127.0.0.1:"+apitest.FindFreePort(t)
	process := &Process{
		URL: "http://127.0.0.1:" + port, MetricsURL: "http://" + metricsAddress,
		t: t, binaryPath: filepath.Join(t.TempDir(), "weighpoint"), environment: os.Environ(),
	}
	for name, value := range server.Environment() {
		process.environment = append(process.environment, name+"="+value)
	}
	process.environment = append(process.environment, "PORT="+port, "METRICS_ADDRESS="+metricsAddress)
	if output, err := exec.Command("go", "build", "-o", process.binaryPath, "weighpoint/server/cmd/weighpoint").
		CombinedOutput(); err != nil {
		t.Fatalf("build the server: %v\n%s", err, output)
	}
	process.Start()
	t.Cleanup(process.Kill)
	return process
}

// Start runs the binary again after Kill, on the same port, and waits until it is ready.
func (p *Process) Start() {
	p.t.Helper()
	p.command = exec.Command(p.binaryPath, "serve")
	p.command.Env, p.command.Stderr = p.environment, p.t.Output()
	expect.NoError(p.t, p.command.Start())
	expect.WaitUntil(p.t, "the server process is ready", func() bool {
		response, err := http.Get(p.URL + "/readyz")
		if err != nil {
			return false
		}
		defer response.Body.Close()
		return response.StatusCode == http.StatusNoContent
	})
}

// Kill ends the process without a graceful shutdown.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait() // Reports the signal.
}
