package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"time"

	"github.com/gin-gonic/gin"
)

const maxStackDepth = 32

// logRequests logs the route template, never the URL, headers, body or client address.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		if cause := c.Errors.Last(); cause != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", cause.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics logs no request dump and no panic value, because either can contain user data.
func recoverPanics(logger *slog.Logger) gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		logger.Error("panic", "type", fmt.Sprintf("%T", value), "stack", listStackFrames())
		respondWithError(c, http.StatusInternalServerError, "internal server error")
	})
}

// listStackFrames replaces debug.Stack, which prints argument values such as a prefix.
func listStackFrames() []string {
	programCounters := make([]uintptr, maxStackDepth)
	frames := runtime.CallersFrames(programCounters[:runtime.Callers(2, programCounters)])
	var descriptions []string
	for {
		frame, hasMore := frames.Next()
		descriptions = append(descriptions, fmt.Sprintf("%s:%d", frame.Function, frame.Line))
		if !hasMore {
			return descriptions
		}
	}
}

// disableCaching sets the default of every response. Only an unpadded range overrides it.
func disableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
