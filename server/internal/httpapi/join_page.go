package httpapi

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/skip2/go-qrcode"

	"matspot/server/internal/membership"
	"matspot/server/internal/webpage"
)

const (
	joinPagePrefix = "/join/"
	// qrModulePixels is the edge of one QR module. The encoder takes it as a negative size.
	qrModulePixels = 16
)

var joinPage = webpage.MustLoadPage("join.html")

// joinPageData is empty for a malformed code.
type joinPageData struct {
	Code          string
	FormattedCode string
	QRCodeBase64  string
}

// serveJoinPage does not read the database, so it cannot reveal whether a code is valid.
func serveJoinPage(c *gin.Context) {
	code, isWellFormed := membership.NormalizeInviteCode(c.Param("code"))
	if !isWellFormed {
		renderPage(c, joinPage, http.StatusNotFound, joinPageData{})
		return
	}
	// The QR code holds the page's address, because camera apps do not open every custom scheme.
	qrCode, err := qrcode.Encode(getJoinPageURL(c, code), qrcode.Medium, -qrModulePixels)
	if err != nil {
		writeError(c, fmt.Errorf("encode QR code: %w", err))
		return
	}
	groupLength := (len(code) + 1) / 2
	renderPage(c, joinPage, http.StatusOK, joinPageData{
		Code:          code,
		FormattedCode: code[:groupLength] + "-" + code[groupLength:],
		QRCodeBase64:  base64.StdEncoding.EncodeToString(qrCode),
	})
}

func getJoinPageURL(c *gin.Context, code string) string {
	pageURL := url.URL{Scheme: "http", Host: c.Request.Host, Path: joinPagePrefix + code}
	if c.GetHeader("X-Forwarded-Proto") == "https" {
		pageURL.Scheme = "https"
	}
	return pageURL.String()
}
