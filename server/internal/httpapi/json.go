package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"leaklight/server/api"
)

// decodeBody decodes a JSON body into target. On failure, it responds and returns false.
func decodeBody(c *gin.Context, maxBytes int64, target any) bool {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		respondWithError(c, http.StatusRequestEntityTooLarge, fmt.Sprintf("body must be at most %d bytes", maxBytes))
		return false
	}
	if err != nil || json.Unmarshal(body, target) != nil {
		respondWithError(c, http.StatusBadRequest, "body must be a JSON object with string fields")
		return false
	}
	return true
}

func respondWithError(c *gin.Context, status int, message string) {
	c.AbortWithStatusJSON(status, api.Error{Message: message})
}

// respondWithFailure also logs cause, which the client does not receive.
func respondWithFailure(c *gin.Context, status int, message string, cause error) {
	_ = c.Error(cause) // The result is the argument, wrapped.
	respondWithError(c, status, message)
}
