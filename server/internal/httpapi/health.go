package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
)

// Pinger reports whether the database is reachable.
type Pinger interface {
	Ping(ctx context.Context) error
}

func getHealth(c *gin.Context) {
	c.Status(http.StatusOK)
}

type readinessHandler struct {
	database Pinger
}

func (h readinessHandler) getReadiness(c *gin.Context) {
	if err := h.database.Ping(c.Request.Context()); err != nil {
		respondWithFailure(c, http.StatusServiceUnavailable, "database is unreachable", err)
		return
	}
	c.Status(http.StatusOK)
}
