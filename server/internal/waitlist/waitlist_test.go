package waitlist_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/dbtest"
	"leaklight/server/internal/waitlist"
)

func TestEachSignupIsCounted(t *testing.T) {
	store := waitlist.NewStore(dbtest.Open(t))
	require.NoError(t, store.AddSignup(t.Context()))
	require.NoError(t, store.AddSignup(t.Context()))

	signupCount, err := store.CountSignups(t.Context())

	require.NoError(t, err)
	assert.EqualValues(t, 2, signupCount)
}
