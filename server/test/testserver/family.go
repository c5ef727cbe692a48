package testserver

import (
	"github.com/google/uuid"

	"matspot/server/api"
)

// TryCreateChildProfile sends POST /me/children.
func (u *User) TryCreateChildProfile(displayName string) *Response {
	return u.ReadResponse(u.Client.CreateChildProfile(u.T.Context(), api.ChildProfileRequest{DisplayName: displayName}))
}

// AddChild creates a child profile and returns a User that acts for it with the guardian's token.
func (u *User) AddChild(displayName string) *User {
	u.T.Helper()
	profile := Decode[api.ChildProfile](u.TryCreateChildProfile(displayName))
	child := u.WithProfileID(profile.ID)
	child.ID, child.DisplayName, child.Email = profile.ID, profile.DisplayName, ""
	return child
}

// WithProfileID returns a copy of u that sends profileID as X-Profile-Id.
func (u *User) WithProfileID(profileID uuid.UUID) *User {
	return u.WithHeader("X-Profile-Id", profileID.String())
}

// ListChildProfiles returns the user's child profiles.
func (u *User) ListChildProfiles() []api.ChildProfile {
	u.T.Helper()
	return Decode[api.ChildProfileList](u.ReadResponse(u.Client.ListChildProfiles(u.T.Context()))).Items
}

// TryDeleteChildProfile sends DELETE /children/{id}.
func (u *User) TryDeleteChildProfile(childID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.DeleteChildProfile(u.T.Context(), childID))
}
