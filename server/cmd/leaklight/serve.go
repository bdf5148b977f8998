package main

import (
	"github.com/spf13/cobra"

	"leaklight/server/internal/app"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API on LISTEN_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command invocation) error {
			dependencies, err := app.NewDependencies(command.config, command.db, app.NewLogger())
			if err != nil {
				return err
			}
			return app.Serve(command.Context(), command.config, dependencies)
		}),
	}
}
