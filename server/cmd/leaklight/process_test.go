package main

import (
	"bytes"
	"io"
	"log"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	conditionTimeout = 30 * time.Second
	pollInterval     = 5 * time.Millisecond
)

// binaryPath is the release binary, which the tests of this package run as a process.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "leaklight-test-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "leaklight")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		log.Panicf("go build: %v\n%s", err, output)
	}
	m.Run()
}

// newCommand inherits no Leaklight variable, so a test never reaches a configured service.
func newCommand(t *testing.T, databaseURL string, arguments ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Env = []string{"DATABASE_URL=" + databaseURL, "LISTEN_ADDRESS=127.0.0.1:0"}
	for _, variable := range os.Environ() {
		// The PostgreSQL driver reads its defaults from these.
		if strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=") || strings.HasPrefix(variable, "USER=") {
			command.Env = append(command.Env, variable)
		}
	}
	return command
}

type commandResult struct {
	exitCode       int
	stdout, stderr string
}

func runCommand(t *testing.T, databaseURL string, arguments ...string) commandResult {
	t.Helper()
	var stdout, stderr bytes.Buffer
	command := newCommand(t, databaseURL, arguments...)
	command.Stdout, command.Stderr = &stdout, &stderr
	require.NoError(t, command.Start())
	return commandResult{exitCode: waitForExit(command), stdout: stdout.String(), stderr: stderr.String()}
}

func waitForExit(command *exec.Cmd) int {
	_ = command.Wait() // The exit code carries the result.
	return command.ProcessState.ExitCode()
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(conditionTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}

// serverProcess is a running `leaklight serve`, which is killed when the test ends.
type serverProcess struct {
	t       *testing.T
	command *exec.Cmd
	logPath string
	url     string
}

func startServer(t *testing.T, databaseURL string, variables ...string) *serverProcess {
	t.Helper()
	server := &serverProcess{t: t, command: newCommand(t, databaseURL, "serve"), logPath: filepath.Join(t.TempDir(), "server.log")}
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	server.command.Env = append(server.command.Env, variables...)
	server.command.Stdout, server.command.Stderr = logFile, logFile
	require.NoError(t, server.command.Start())
	t.Cleanup(func() { waitForExit(server.command) })

	addressPattern := regexp.MustCompile(`msg=listening address=(\S+)\n`)
	waitUntil(t, "the server listens", func() bool { return addressPattern.MatchString(server.readLog()) })
	server.url = "http://" + addressPattern.FindStringSubmatch(server.readLog())[1]
	return server
}

func (s *serverProcess) readLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

type httpResponse struct {
	status int
	body   string
}

func (s *serverProcess) get(path string) httpResponse {
	return s.sendRequest(http.MethodGet, path, "")
}

func (s *serverProcess) post(path, body string) httpResponse {
	return s.sendRequest(http.MethodPost, path, body)
}

func (s *serverProcess) sendRequest(method, path, body string) httpResponse {
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.url+path, strings.NewReader(body))
	require.NoError(s.t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return httpResponse{status: response.StatusCode, body: string(responseBody)}
}
