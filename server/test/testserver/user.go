package testserver

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/test/apiclient"
)

// User sends requests with one auth token, or anonymously when Token is empty.
type User struct {
	T           testing.TB
	Server      *Server
	Client      *apiclient.Client
	ID          uuid.UUID
	Email       string
	DisplayName string
	Token       string

	header http.Header
}

// NewAnonymousUser returns a User without an auth token.
func (s *Server) NewAnonymousUser() *User {
	return (&User{T: s.T, Server: s}).withClient(s.URL, http.Header{})
}

// NewUser returns the User that result signed in.
func (s *Server) NewUser(result api.AuthResult) *User {
	user := s.NewAnonymousUser().WithHeader("Authorization", "Bearer "+result.Token)
	user.ID, user.Email, user.DisplayName, user.Token = result.User.ID, result.User.Email, result.User.DisplayName, result.Token
	return user
}

// WithHeader returns a copy of u that sends the header with every request.
func (u *User) WithHeader(name, value string) *User {
	header := u.header.Clone()
	header.Set(name, value)
	return u.withClient(u.Client.Server, header)
}

// WithServerURL returns a copy of u that sends its requests to another replica.
func (u *User) WithServerURL(serverURL string) *User {
	return u.withClient(serverURL, u.header)
}

// ReadResponse reads the result of a Client method:
//
//	user.ReadResponse(user.Client.GetAccount(t.Context()))
func (u *User) ReadResponse(response *http.Response, err error) *Response {
	if err != nil {
		return &Response{Err: err, t: u.T}
	}
	body, err := io.ReadAll(response.Body)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: body, Err: errors.Join(err, response.Body.Close()), t: u.T}
}

// SendRequest sends a request that Client cannot express. A []byte body is sent
// unchanged, a nil body is omitted, and any other body is encoded as JSON.
func (u *User) SendRequest(method, path string, body any) *Response {
	request, err := newJSONRequest(u.T.Context(), method, u.Client.Server+path, body)
	if err != nil {
		return u.ReadResponse(nil, err)
	}
	maps.Copy(request.Header, u.header)
	return u.ReadResponse(u.Server.HTTPClient.Do(request))
}

func (u *User) withClient(serverURL string, header http.Header) *User {
	setHeaders := func(_ context.Context, request *http.Request) error {
		maps.Copy(request.Header, header)
		return nil
	}
	user := *u
	user.header = header
	user.Client = &apiclient.Client{Server: serverURL, Client: u.Server.HTTPClient, RequestEditors: []apiclient.RequestEditorFn{setHeaders}}
	return &user
}

func newJSONRequest(ctx context.Context, method, url string, body any) (*http.Request, error) {
	encodedBody, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		if encodedBody, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, url, bytes.NewReader(encodedBody))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	return request, nil
}
