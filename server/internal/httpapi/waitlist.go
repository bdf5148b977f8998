package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const signupTimeout = 5 * time.Second

// SignupAdder stores an anonymous waitlist signup.
type SignupAdder interface {
	AddSignup(ctx context.Context) error
}

type waitlistHandler struct {
	signups       SignupAdder
	clientLimiter clientLimiter
}

func (h waitlistHandler) joinWaitlist(c *gin.Context) {
	if !h.clientLimiter.allowRequest(c) {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), signupTimeout)
	defer cancel()
	if err := h.signups.AddSignup(ctx); err != nil {
		respondWithFailure(c, http.StatusServiceUnavailable, "signup was not stored", err)
		return
	}
	c.Status(http.StatusNoContent)
}
