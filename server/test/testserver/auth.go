package testserver

import (
	"regexp"
	"slices"

	"matspot/server/api"
)

var loginCodePattern = regexp.MustCompile(`(?m)^\d{6}$`)

// TrySignUp sends POST /auth/signup.
func (s *Server) TrySignUp(request api.SignUpRequest) *Response {
	user := s.NewAnonymousUser()
	return user.ReadResponse(user.Client.SignUp(s.T.Context(), request))
}

// TryLogIn sends POST /auth/login.
func (u *User) TryLogIn(email, password string) *Response {
	return u.ReadResponse(u.Client.LogIn(u.T.Context(), api.LogInRequest{Email: email, Password: password}))
}

// LogIn returns a User with a new auth token, like a second device.
func (s *Server) LogIn(email, password string) *User {
	s.T.Helper()
	return s.NewUser(Decode[api.AuthResult](s.NewAnonymousUser().TryLogIn(email, password)))
}

// LogOut revokes the user's auth token.
func (u *User) LogOut() {
	u.T.Helper()
	u.ReadResponse(u.Client.LogOut(u.T.Context())).RequireSuccess()
}

// TryRequestLoginCode sends POST /auth/code/request.
func (u *User) TryRequestLoginCode(email string) *Response {
	return u.ReadResponse(u.Client.RequestLoginCode(u.T.Context(), api.LoginCodeRequest{Email: email}))
}

// RequestLoginCode returns the login code that email receives.
func (u *User) RequestLoginCode(email string) string {
	u.T.Helper()
	u.TryRequestLoginCode(email).RequireSuccess()
	return u.Server.GetEmailedCode(email)
}

// TryVerifyLoginCode sends POST /auth/code/verify.
func (u *User) TryVerifyLoginCode(email, code string) *Response {
	return u.ReadResponse(u.Client.VerifyLoginCode(u.T.Context(), api.EmailCodeRequest{Email: email, Code: code}))
}

// SignInWithCode requests a login code for email and verifies it.
func (u *User) SignInWithCode(email string) api.AuthResult {
	u.T.Helper()
	return Decode[api.AuthResult](u.TryVerifyLoginCode(email, u.RequestLoginCode(email)))
}

// TryRequestEmailChange sends POST /me/email/request.
func (u *User) TryRequestEmailChange(email string) *Response {
	return u.ReadResponse(u.Client.RequestEmailChange(u.T.Context(), api.EmailChangeRequest{Email: email}))
}

// GetEmailedCode returns the latest code that email received.
func (s *Server) GetEmailedCode(email string) string {
	s.T.Helper()
	for _, message := range slices.Backward(s.Mailer.ListMessages()) {
		if code := loginCodePattern.FindString(message.Text); message.To == email && code != "" {
			return code
		}
	}
	s.T.Fatalf("no email with a code was sent to %s", email)
	return ""
}
