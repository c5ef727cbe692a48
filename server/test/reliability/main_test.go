// Package reliability_test starts the production binary and injects faults into it.
package reliability_test

import (
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "matspot-binary-")
	if err != nil {
		log.Panicf("create output directory: %v", err)
	}
	defer os.RemoveAll(outputDirectory)

	binaryPath = filepath.Join(outputDirectory, "matspot")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "matspot/server/cmd/matspot").CombinedOutput(); err != nil {
		log.Panicf("build production binary: %v\n%s", err, output)
	}
	m.Run()
}
