package httpapi

import (
	"github.com/gin-gonic/gin"

	"matspot/server/internal/webpage"
)

func renderPage(c *gin.Context, page webpage.Page, status int, data any) {
	if err := page.Render(c.Writer, c.Request, status, data); err != nil {
		writeError(c, err)
	}
}
