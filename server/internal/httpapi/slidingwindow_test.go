package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSlidingWindowAllowsTheLimitInAnyMinute(t *testing.T) {
	limiter := newSlidingWindowLimiter(2)
	var allowedSeconds []int64
	for _, second := range []int64{0, 59, 59, 60, 61, 118, 119} {
		if _, isAllowed := limiter.reserveRequest(time.Unix(second, 0)); isAllowed {
			allowedSeconds = append(allowedSeconds, second)
		}
	}

	assert.Equal(t, []int64{0, 59, 60, 119}, allowedSeconds)
}

func TestSlidingWindowReturnsTheDelayUntilTheOldestRequestExpires(t *testing.T) {
	limiter := newSlidingWindowLimiter(1)
	limiter.reserveRequest(time.Unix(0, 0))

	retryAfter, _ := limiter.reserveRequest(time.Unix(45, 0))

	assert.Equal(t, 15*time.Second, retryAfter)
}
