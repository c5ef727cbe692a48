package config

import (
	"crypto/hmac"
	"crypto/sha256"
)

// KeyPurpose names one use of AuthSecret.
type KeyPurpose string

// The uses of AuthSecret.
const (
	KeyPurposeAuthTokens KeyPurpose = "auth_tokens"
	KeyPurposeLoginCodes KeyPurpose = "login_codes"
	KeyPurposeRateLimits KeyPurpose = "rate_limits"
)

// DeriveKey returns the key for purpose, which is independent of the keys for other purposes.
func (c Config) DeriveKey(purpose KeyPurpose) []byte {
	mac := hmac.New(sha256.New, []byte(c.AuthSecret))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
