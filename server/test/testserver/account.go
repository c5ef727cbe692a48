package testserver

import "matspot/server/api"

// TryGetAccount sends GET /me.
func (u *User) TryGetAccount() *Response {
	return u.ReadResponse(u.Client.GetAccount(u.T.Context()))
}

// GetAccount returns the user's account.
func (u *User) GetAccount() api.User {
	u.T.Helper()
	return Decode[api.User](u.TryGetAccount())
}

// UpdateAccount changes the given account fields.
func (u *User) UpdateAccount(request api.UpdateAccountRequest) api.User {
	u.T.Helper()
	return Decode[api.User](u.ReadResponse(u.Client.UpdateAccount(u.T.Context(), request)))
}

// TryDeleteAccount sends DELETE /me.
func (u *User) TryDeleteAccount() *Response {
	return u.ReadResponse(u.Client.DeleteAccount(u.T.Context()))
}

// DeleteAccount deletes the user's account.
func (u *User) DeleteAccount() {
	u.T.Helper()
	u.TryDeleteAccount().RequireSuccess()
}

// TryExportAccountData sends GET /me/export.
func (u *User) TryExportAccountData() *Response {
	return u.ReadResponse(u.Client.ExportAccountData(u.T.Context()))
}
