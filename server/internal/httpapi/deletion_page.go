package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/webpage"
)

const maxEmailBytes = 254

var (
	deleteAccountPage   = webpage.MustLoadPage("delete_account.html")
	confirmDeletionPage = webpage.MustLoadPage("confirm_deletion.html")
	accountDeletedPage  = webpage.MustLoadPage("account_deleted.html")
)

var deletionMessageIDByErrorCode = map[api.ErrorCode]string{
	api.ErrorCodeValidationFailed: "deletion.error.invalid_email",
	api.ErrorCodeInvalidLoginCode: "deletion.error.invalid_code",
	api.ErrorCodeNotFound:         "deletion.error.account_not_found",
	api.ErrorCodeLastAdmin:        "deletion.error.last_admin",
	api.ErrorCodeRateLimited:      "deletion.error.rate_limited",
}

type deletionForm struct {
	api.EmailCodeRequest
	ErrorMessageID string
}

// registerDeletionPages adds the pages that delete an account without the app, as Google Play requires.
func (h *Handler) registerDeletionPages(router gin.IRouter) {
	router.GET("/delete-account", func(c *gin.Context) { renderPage(c, deleteAccountPage, http.StatusOK, deletionForm{}) })
	router.POST("/delete-account", func(c *gin.Context) {
		submitDeletionForm(c, deleteAccountPage, confirmDeletionPage, func(ctx context.Context, form deletionForm) error {
			return h.Auth.RequestDeletionCode(ctx, getClientIP(c), form.Email, webpage.MatchLanguage(c.Request))
		})
	})
	router.POST("/confirm-account-deletion", func(c *gin.Context) {
		submitDeletionForm(c, confirmDeletionPage, accountDeletedPage, func(ctx context.Context, form deletionForm) error {
			return h.Accounts.DeleteAccountWithCode(ctx, getClientIP(c), form.EmailCodeRequest)
		})
	})
}

// submitDeletionForm renders nextPage when processForm succeeds, and otherwise formPage with the error.
func submitDeletionForm(c *gin.Context, formPage, nextPage webpage.Page, processForm func(context.Context, deletionForm) error) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	form, err := readDeletionForm(c)
	if err == nil {
		err = processForm(ctx, form)
	}
	if err != nil {
		appError, status := recordError(c, err)
		form.ErrorMessageID = cmp.Or(deletionMessageIDByErrorCode[appError.Code], "deletion.error.unexpected")
		renderPage(c, formPage, status, form)
		return
	}
	renderPage(c, nextPage, http.StatusOK, form)
}

func readDeletionForm(c *gin.Context) (deletionForm, error) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
	var form deletionForm
	form.Email, form.Code = normalizeText(c.PostForm("email")), normalizeText(c.PostForm("code"))
	if len(form.Email) > maxEmailBytes || validateEmail(form.Email) != nil {
		return form, apperror.NewFieldError("email", api.FieldErrorCodeInvalid, errInvalidEmail.Error())
	}
	return form, nil
}
