package httpapi

import (
	"sync"
	"time"
)

// slidingWindowLimiter allows at most requestLimit requests in any rateLimitWindow. The fixed
// windows of clientLimiter allow twice that across a boundary, which a provider would refuse.
type slidingWindowLimiter struct {
	requestLimit int

	mutex        sync.Mutex
	requestTimes []time.Time
}

func newSlidingWindowLimiter(requestLimit int) *slidingWindowLimiter {
	return &slidingWindowLimiter{requestLimit: requestLimit}
}

// reserveRequest counts a request at now, or returns the delay until one is allowed.
func (l *slidingWindowLimiter) reserveRequest(now time.Time) (retryAfter time.Duration, isAllowed bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if len(l.requestTimes) == l.requestLimit {
		if retryAfter = l.requestTimes[0].Add(rateLimitWindow).Sub(now); retryAfter > 0 {
			return retryAfter, false
		}
		l.requestTimes = l.requestTimes[1:]
	}
	l.requestTimes = append(l.requestTimes, now)
	return 0, true
}
