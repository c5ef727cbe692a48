package contract_test

import (
	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

var authRows = rows{
	"getLiveness":    {allowed: everyone},
	"getReadiness":   {allowed: everyone},
	"renewAuthToken": {allowed: signedIn},
	"logOut":         {allowed: signedIn},
	"signUp": {allowed: everyone, buildRequest: func(*fixture) request {
		return request{body: api.SignUpRequest{Email: generateEmail(), Password: testserver.Password, DisplayName: "Ana"}}
	}},
	"logIn": {allowed: everyone, buildRequest: func(f *fixture) request {
		return request{body: api.LogInRequest{Email: f.instructor.Email, Password: testserver.Password}}
	}},
	"requestLoginCode": {allowed: everyone, buildRequest: func(*fixture) request {
		return request{body: api.LoginCodeRequest{Email: generateEmail()}}
	}},
	"verifyLoginCode": {allowed: everyone, buildRequest: func(f *fixture) request {
		email := generateEmail()
		return request{body: api.EmailCodeRequest{Email: email, Code: f.caller.RequestLoginCode(email)}}
	}},
	"changePassword": {allowed: signedIn, buildRequest: withBody(nil, api.ChangePasswordRequest{
		CurrentPassword: new(testserver.Password), NewPassword: testserver.Password,
	})},
	"requestEmailChange": {allowed: signedIn, buildRequest: func(*fixture) request {
		return request{body: api.EmailChangeRequest{Email: generateEmail()}}
	}},
	"confirmEmailChange": {allowed: signedIn, buildRequest: func(f *fixture) request {
		body := api.EmailCodeRequest{Email: generateEmail(), Code: "123456"}
		if f.caller.TryRequestEmailChange(body.Email).IsSuccess() {
			body.Code = f.Server.GetEmailedCode(body.Email)
		}
		return request{body: body}
	}},
}

func generateEmail() string {
	return uuid.NewString() + "@example.com"
}
