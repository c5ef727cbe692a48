package account_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/test/testserver"
)

func listTablesContaining(server *testserver.Server, text string) []string {
	var tables []string
	for table, content := range server.DumpTables() {
		if strings.Contains(content, text) {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestActiveUserAppearsInEveryUserReference(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)

	for _, reference := range listUserReferences(user.Server) {
		rowCount := user.Server.CountRows(reference.Table+" WHERE "+reference.Column+" IN ($1, $2)", user.ID, user.child.ID)

		assert.Positive(t, rowCount, "createActiveUser must fill %v", reference)
	}
}

func TestPurgeLeavesNoIDEmailOrNameInAnyTable(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)
	identifiers := []string{user.ID.String(), user.Email, user.DisplayName, user.child.ID.String(), user.child.DisplayName}
	for _, identifier := range identifiers {
		assert.Contains(t, listTablesContaining(user.Server, identifier), "users")
	}

	user.DeleteAccount()
	runPurge(user.Server)

	for _, identifier := range identifiers {
		assert.Empty(t, listTablesContaining(user.Server, identifier), identifier)
	}
}

func TestPurgeDeletesOnlyTheFamilysPhotoFiles(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)
	retainedURL := user.otherMember.UploadSamplePhoto("/me/photo")

	user.DeleteAccount()
	runPurge(user.Server)

	if files := user.Server.ListPhotoFiles(); assert.Len(t, files, 1) {
		assert.Contains(t, retainedURL, files[0].Name())
	}
}

func TestPurgeKeepsGymsAttendanceCount(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)

	user.DeleteAccount()
	runPurge(user.Server)

	assert.Equal(t, 3, user.Server.CountRows("attendance WHERE gym_id = $1 AND status = 'present'", user.gym.ID))
}

func TestPurgeKeepsProgressThatDeletedUserRecordedForOthers(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)

	user.DeleteAccount()
	runPurge(user.Server)

	assert.Equal(t, 1, user.otherMember.GetProgress().TotalAttendanceCount)
}

func TestPurgeRetriesAPhotoFileThatItCouldNotDelete(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	guardian := server.CreateUser()
	photoURL := guardian.UploadSamplePhoto("/children/" + guardian.AddChild("Emma").ID.String() + "/photo")
	photoPath := filepath.Join(server.Config.UploadDirectory, filepath.Base(photoURL))
	guardian.DeleteAccount()
	server.Clock.Advance(time.Hour)
	// os.Remove fails on a non-empty directory, even for root.
	require.NoError(t, os.Remove(photoPath))
	require.NoError(t, os.MkdirAll(filepath.Join(photoPath, "entry"), 0o750))
	require.Error(t, server.App.RunJobs(t.Context()))
	require.NoError(t, os.RemoveAll(photoPath))
	require.NoError(t, os.WriteFile(photoPath, nil, 0o600))

	runPurge(server)

	assert.Empty(t, server.ListPhotoFiles())
	assert.Zero(t, server.CountRows("users"))
}
