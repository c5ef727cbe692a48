package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func getPhotoStatus(user *testserver.User, photoURL string) int {
	return user.SendRequest(http.MethodGet, photoURL, nil).Status
}

func TestUpdateAccountChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	mutedCategories := []api.NotificationCategory{api.NotificationCategoryEvents}
	user.UpdateAccount(api.UpdateAccountRequest{MutedNotificationCategories: &mutedCategories})

	account := user.UpdateAccount(api.UpdateAccountRequest{Language: new(api.LanguageDe)})

	assert.Equal(t, api.LanguageDe, account.Language)
	assert.Equal(t, mutedCategories, account.MutedNotificationCategories)
	assert.Equal(t, user.DisplayName, account.DisplayName)
}

func TestEmptyListUnmutesAllNotificationCategories(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	user.UpdateAccount(api.UpdateAccountRequest{MutedNotificationCategories: &[]api.NotificationCategory{api.NotificationCategoryEvents}})

	account := user.UpdateAccount(api.UpdateAccountRequest{MutedNotificationCategories: &[]api.NotificationCategory{}})

	assert.Empty(t, account.MutedNotificationCategories)
}

func TestDisplayNameIsTrimmedAndComposed(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	account := user.UpdateAccount(api.UpdateAccountRequest{DisplayName: new("\u200b Joa\u0303o\u00a0\n")})

	assert.Equal(t, "Jo\u00e3o", account.DisplayName)
}

func TestWhiteSpaceInsideDisplayNameIsCollapsed(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	account := user.UpdateAccount(api.UpdateAccountRequest{DisplayName: new("Ana  Maria\u00a0da\r\nSilva")})

	assert.Equal(t, "Ana Maria da Silva", account.DisplayName)
}

func TestNewPhotoReplacesPreviousFile(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	previousURL := user.UploadSamplePhoto("/me/photo")

	photoURL := user.UploadSamplePhoto("/me/photo")

	assert.Equal(t, &photoURL, user.GetAccount().PhotoURL)
	assert.Equal(t, http.StatusOK, getPhotoStatus(user, photoURL))
	assert.Equal(t, http.StatusNotFound, getPhotoStatus(user, previousURL))
}

func TestDeletePhotoRemovesFile(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	photoURL := user.UploadSamplePhoto("/me/photo")

	user.ReadResponse(user.Client.DeleteUserPhoto(t.Context())).RequireSuccess()

	assert.Nil(t, user.GetAccount().PhotoURL)
	assert.Equal(t, http.StatusNotFound, getPhotoStatus(user, photoURL))
}

func TestConcurrentPhotoUploadsLeaveOneFile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()

	testserver.RunConcurrently(8, func(int) *testserver.Response { return user.TryUploadSamplePhoto("/me/photo") })

	assert.Len(t, server.ListPhotoFiles(), 1)
	assert.Equal(t, http.StatusOK, getPhotoStatus(user, *user.GetAccount().PhotoURL))
}
