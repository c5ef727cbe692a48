package httpapi

import (
	"context"
	"errors"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"matspot/server/internal/auth"
	"matspot/server/internal/family"
)

// ipv6SubscriberPrefixBits is the size of the network that one IPv6 subscriber controls.
const ipv6SubscriberPrefixBits = 64

type caller struct {
	principal auth.Principal
	profileID uuid.UUID
}

// callerKey is a string, because gin.Context.Value finds only string keys.
const callerKey = "caller"

// authenticateRequest stores the caller. Where the token is optional, an invalid one is ignored.
func (h *Handler) authenticateRequest(c *gin.Context, operation *operation) error {
	if !operation.acceptsToken {
		return nil
	}
	principal, err := h.Auth.Authenticate(c.Request.Context(), getBearerToken(c))
	if errors.Is(err, auth.ErrUnauthenticated) && !operation.requiresToken {
		return nil
	}
	if err != nil {
		return err
	}
	c.Set(callerKey, caller{principal: principal, profileID: principal.UserID})
	return nil
}

// resolveProfile makes an authenticated request act for the profile in its X-Profile-Id header.
func (h *Handler) resolveProfile(c *gin.Context, operation *operation) error {
	header := c.GetHeader("X-Profile-Id")
	if header == "" || !operation.requiresToken {
		return nil
	}
	profileID, err := uuid.Parse(header)
	if err != nil {
		return family.ErrInvalidProfile
	}
	principal := getPrincipal(c)
	if err := h.Families.AuthorizeProfile(c.Request.Context(), principal.UserID, profileID); err != nil {
		return err
	}
	c.Set(callerKey, caller{principal: principal, profileID: profileID})
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getPrincipal returns the signed-in account and its auth token, or the zero value for an anonymous request.
func getPrincipal(ctx context.Context) auth.Principal {
	caller, _ := ctx.Value(callerKey).(caller)
	return caller.principal
}

// getProfileID returns the user that the request acts for.
func getProfileID(ctx context.Context) uuid.UUID {
	caller, _ := ctx.Value(callerKey).(caller)
	return caller.profileID
}

// getClientIP returns the subject of per-IP rate limits: an IPv4 address or an IPv6 network.
func getClientIP(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
