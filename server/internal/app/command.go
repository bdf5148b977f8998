package app

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

// NewLogger returns the logger of a server process.
func NewLogger() *slog.Logger {
	return slog.New(slog.NewTextHandler(os.Stderr, nil))
}

// ExecuteCommand runs command and returns the exit code of the process. The first SIGINT or
// SIGTERM cancels the command's context, and a second one ends the process.
func ExecuteCommand(command *cobra.Command) int {
	ctx, stopNotifying := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stopNotifying()
	context.AfterFunc(ctx, stopNotifying)

	// The usage text helps with an argument error, which Cobra reports before this hook runs.
	command.PersistentPreRun = func(*cobra.Command, []string) { command.SilenceUsage = true }
	if err := command.ExecuteContext(ctx); err != nil {
		return 1
	}
	return 0
}
