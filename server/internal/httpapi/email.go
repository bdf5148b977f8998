package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime/types"

	"leaklight/server/api"
	"leaklight/server/internal/emailbreach"
)

const maxEmailBodyBytes = 4 << 10

// BreachProvider lists the breaches of an email address. Its errors are logged, so they must not
// contain the address.
type BreachProvider interface {
	ListBreaches(ctx context.Context, address string) ([]emailbreach.Breach, error)
}

type emailHandler struct {
	provider        BreachProvider
	addressSchema   *openapi3.Schema
	clientLimiter   clientLimiter
	providerLimiter *slidingWindowLimiter
}

func (h emailHandler) listBreaches(c *gin.Context) {
	var request api.EmailBreachesRequest
	if !decodeBody(c, maxEmailBodyBytes, &request) {
		return
	}
	address := strings.ToLower(strings.TrimSpace(request.Address))
	if h.addressSchema.VisitJSON(address) != nil {
		respondWithError(c, http.StatusBadRequest, "address must be an email address, such as name@example.com")
		return
	}
	if h.provider == nil {
		respondWithError(c, http.StatusServiceUnavailable, "breach provider is not configured")
		return
	}
	if !h.allowRequest(c) {
		return
	}

	breaches, err := h.provider.ListBreaches(c.Request.Context(), address)
	if rateLimit, isRateLimited := errors.AsType[*emailbreach.RateLimitError](err); isRateLimited {
		respondWithRateLimit(c, rateLimit.RetryAfter)
		return
	}
	if err != nil {
		respondWithFailure(c, http.StatusBadGateway, "breach provider failed", err)
		return
	}
	c.JSON(http.StatusOK, convertBreaches(breaches))
}

// allowRequest checks the client first, so its refused requests do not use the shared quota.
func (h emailHandler) allowRequest(c *gin.Context) bool {
	if !h.clientLimiter.allowRequest(c) {
		return false
	}
	retryAfter, isAllowed := h.providerLimiter.reserveRequest(time.Now())
	if !isAllowed {
		respondWithRateLimit(c, retryAfter)
	}
	return isAllowed
}

func convertBreaches(breaches []emailbreach.Breach) []api.BreachRecord {
	records := make([]api.BreachRecord, len(breaches))
	for index, breach := range breaches {
		records[index] = api.BreachRecord{
			Name:        breach.Name,
			Title:       breach.Title,
			BreachDate:  types.Date{Time: breach.BreachDate},
			DataClasses: breach.DataClasses,
		}
	}
	return records
}
