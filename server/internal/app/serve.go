package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"leaklight/server/internal/config"
	"leaklight/server/internal/corpus"
	"leaklight/server/internal/httpapi"
	"leaklight/server/internal/waitlist"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Serve answers requests on cfg.ListenAddress until ctx is canceled. It then waits up to
// shutdownTimeout for the running requests.
func Serve(ctx context.Context, cfg config.Config, dependencies Dependencies) error {
	logger := dependencies.Logger
	ranges := corpus.NewService(dependencies.RangeStore, dependencies.RangeSource, logger)
	// The router must keep working during the shutdown that ctx starts.
	routerCtx, stopRouter := context.WithCancel(context.WithoutCancel(ctx))
	defer stopRouter()
	router, err := httpapi.NewRouter(routerCtx, httpapi.Dependencies{
		Logger:            logger,
		Database:          dependencies.Database,
		Ranges:            ranges,
		Waitlist:          waitlist.NewStore(dependencies.Database),
		BreachProvider:    dependencies.BreachProvider,
		PurchaseVerifiers: dependencies.PurchaseVerifiers,
		RateLimits:        dependencies.RateLimits,
		TrustedProxies:    cfg.TrustedProxies,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on LISTEN_ADDRESS: %w", err)
	}
	dependencies.logMissingServices()
	logger.Info("listening", "address", listener.Addr().String())
	if err := serveUntilCanceled(ctx, listener, router, logger); err != nil {
		return err
	}
	ranges.WaitForRevalidations()
	return nil
}

func serveUntilCanceled(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("requests were still running %s after shutdown began: %w", shutdownTimeout, err)
	}
	return nil
}
