package main

import (
	"os"
	"runtime/debug"

	"github.com/spf13/cobra"

	"leaklight/server/internal/app"
)

// servingGCPercent is the default of GOGC. The live heap is a few megabytes and each request
// allocates a range, so Go's default of 100 would collect after every hundred requests or so.
const servingGCPercent = 400

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API on LISTEN_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command invocation) error {
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(servingGCPercent)
			}
			dependencies, err := app.NewDependencies(command.config, command.db, app.NewLogger())
			if err != nil {
				return err
			}
			return app.Serve(command.Context(), command.config, dependencies)
		}),
	}
}
