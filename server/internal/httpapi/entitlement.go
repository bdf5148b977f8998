package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"leaklight/server/api"
	"leaklight/server/internal/entitlement"
)

// A StoreKit 2 transaction with its certificate chain is about 6 KB.
const maxPurchaseBodyBytes = 32 << 10

// PurchaseVerifier asks a store about a purchase token. Its errors are logged, so they must not
// contain the token.
type PurchaseVerifier interface {
	VerifyPurchase(ctx context.Context, token string) (isPro bool, err error)
}

type entitlementHandler struct {
	verifiers     map[api.PurchasePlatform]PurchaseVerifier
	clientLimiter clientLimiter
}

func (h entitlementHandler) verifyEntitlement(c *gin.Context) {
	var purchase api.Purchase
	if !decodeBody(c, maxPurchaseBodyBytes, &purchase) {
		return
	}
	if !purchase.Platform.Valid() || purchase.Token == "" {
		respondWithError(c, http.StatusBadRequest, "platform must be ios or android, and token must not be empty")
		return
	}
	verifier, isConfigured := h.verifiers[purchase.Platform]
	if !isConfigured {
		respondWithError(c, http.StatusServiceUnavailable, fmt.Sprintf("verification is not configured for platform %s", purchase.Platform))
		return
	}
	if !h.clientLimiter.allowRequest(c) {
		return
	}

	switch isPro, err := verifier.VerifyPurchase(c.Request.Context(), purchase.Token); {
	case errors.Is(err, entitlement.ErrInvalidToken):
		respondWithFailure(c, http.StatusUnprocessableEntity, "token is invalid, or is for another app or product", err)
	case err != nil:
		respondWithFailure(c, http.StatusBadGateway, "store verification failed", err)
	default:
		c.JSON(http.StatusOK, api.Entitlement{
			IsPro:      isPro,
			ProductID:  entitlement.ProductID,
			VerifiedAt: time.Now().UTC().Truncate(time.Second),
		})
	}
}
