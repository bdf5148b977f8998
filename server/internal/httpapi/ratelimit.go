package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"
)

const (
	rateLimitWindow = time.Minute
	// A subscriber controls a whole IPv6 network of this size.
	ipv6ClientPrefixBits = 64
)

// RateLimits holds the allowed requests per minute.
type RateLimits struct {
	EmailOverall         int
	EmailPerClient       int
	WaitlistPerClient    int
	EntitlementPerClient int
}

// NewRateLimits returns the limits for a breach provider key that allows
// providerRequestsPerMinute. One client can use at most half of that key's quota.
func NewRateLimits(providerRequestsPerMinute int) RateLimits {
	return RateLimits{
		EmailOverall:         providerRequestsPerMinute,
		EmailPerClient:       min(max(providerRequestsPerMinute/2, 1), 20),
		WaitlistPerClient:    5,
		EntitlementPerClient: 30,
	}
}

type routeLimiters struct {
	email, waitlist, entitlement clientLimiter
}

func newRouteLimiters(ctx context.Context, limits RateLimits) (routeLimiters, error) {
	email, emailErr := newClientLimiter(ctx, limits.EmailPerClient)
	waitlist, waitlistErr := newClientLimiter(ctx, limits.WaitlistPerClient)
	entitlement, entitlementErr := newClientLimiter(ctx, limits.EntitlementPerClient)
	return routeLimiters{email: email, waitlist: waitlist, entitlement: entitlement}, errors.Join(emailErr, waitlistErr, entitlementErr)
}

// clientLimiter limits the requests of each client address.
type clientLimiter struct {
	store limiter.Store
}

func newClientLimiter(ctx context.Context, requestsPerMinute int) (clientLimiter, error) {
	store, err := memorystore.New(&memorystore.Config{
		Tokens:   uint64(requestsPerMinute),
		Interval: rateLimitWindow,
		// The library's defaults would keep a client address in memory for 12 hours.
		SweepInterval: rateLimitWindow,
		SweepMinTTL:   2 * rateLimitWindow,
	})
	if err != nil {
		return clientLimiter{}, err
	}
	context.AfterFunc(ctx, func() { store.Close(ctx) })
	return clientLimiter{store: store}, nil
}

// allowRequest counts the request. If it exceeds the limit, it responds and returns false.
func (l clientLimiter) allowRequest(c *gin.Context) bool {
	_, _, resetUnixNanos, isAllowed, err := l.store.Take(c.Request.Context(), getClientKey(c))
	if err != nil {
		respondWithFailure(c, http.StatusServiceUnavailable, "rate limiter is stopped", err)
		return false
	}
	if !isAllowed {
		respondWithRateLimit(c, time.Until(time.Unix(0, int64(resetUnixNanos))))
	}
	return isAllowed
}

func getClientKey(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return clientIP
}

func respondWithRateLimit(c *gin.Context, retryAfter time.Duration) {
	c.Header("Retry-After", strconv.Itoa(max(int(math.Ceil(retryAfter.Seconds())), 1)))
	respondWithError(c, http.StatusTooManyRequests, "rate limit exceeded")
}
