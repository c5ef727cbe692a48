package reliability_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/test/testserver"
)

// replica is a process of the production binary. It is killed when the test ends.
type replica struct {
	url     string
	server  *testserver.Server
	command *exec.Cmd
	logPath string
	exited  chan struct{}
}

// startReplica returns once the process listens. overrides are NAME=value entries.
func (d *deployment) startReplica(overrides ...string) *replica {
	d.T.Helper()
	started := d.spawnReplica(overrides...)
	started.url = started.waitForEndpoint("api")
	return started
}

func (d *deployment) startReplicasConcurrently() [2]*replica {
	d.T.Helper()
	replicas := [2]*replica{d.spawnReplica(), d.spawnReplica()}
	for _, started := range replicas {
		started.url = started.waitForEndpoint("api")
	}
	return replicas
}

func (d *deployment) spawnReplica(overrides ...string) *replica {
	d.T.Helper()
	logFile, err := os.Create(filepath.Join(d.T.TempDir(), "server.log"))
	require.NoError(d.T, err)
	defer logFile.Close()

	command := exec.CommandContext(d.T.Context(), binaryPath)
	command.Env = append(d.buildEnvironment(), overrides...)
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(d.T, command.Start())

	spawned := &replica{server: d.Server, command: command, logPath: logFile.Name(), exited: make(chan struct{})}
	go func() {
		defer close(spawned.exited)
		_ = command.Wait() // waitForExit reports the exit code.
	}()
	d.T.Cleanup(func() {
		<-spawned.exited
		if d.T.Failed() {
			d.T.Log(spawned.readLog())
		}
	})
	return spawned
}

// waitForEndpoint returns the URL of the listener named "api" or "metrics".
func (r *replica) waitForEndpoint(name string) string {
	r.server.T.Helper()
	pattern := regexp.MustCompile(`"endpoint":"` + name + `","address":"([^"]+)"`)
	r.server.WaitUntil("the replica listens", func() bool { return pattern.MatchString(r.readLog()) })
	return "http://" + pattern.FindStringSubmatch(r.readLog())[1]
}

func (r *replica) readLog() string {
	r.server.T.Helper()
	content, err := os.ReadFile(r.logPath)
	require.NoError(r.server.T, err)
	return string(content)
}

// connectUser returns a copy of user that sends its requests to r.
func (r *replica) connectUser(user *testserver.User) *testserver.User {
	return user.WithServerURL(r.url)
}

func (r *replica) getStatus(path string) int {
	return r.connectUser(r.server.NewAnonymousUser()).SendRequest(http.MethodGet, path, nil).Status
}

func (r *replica) sendSignal(signal os.Signal) {
	assert.NoError(r.server.T, r.command.Process.Signal(signal))
}

func (r *replica) waitForExit() (exitCode int) {
	<-r.exited
	return r.command.ProcessState.ExitCode()
}
