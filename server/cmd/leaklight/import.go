package main

import (
	"context"
	"errors"

	"github.com/spf13/cobra"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/importer"
)

var errImportInterrupted = errors.New("import interrupted; no stored range is partial, so run it again to finish")

func newImportCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import PATH",
		Short: "Load SHA-1 hashes from a directory of ranges or a hash-ordered file",
		Long: "Load SHA-1 hashes from PATH, which is one of:\n\n" +
			"  a directory of files named like 5BAA6.txt or 5BAA6, with SUFFIX:COUNT lines\n" +
			"  a file or pipe of HASH:COUNT lines, ordered by hash\n\n" +
			"Each range is replaced atomically, so the server can keep running, and an\n" +
			"interrupted import can be run again.",
		Example: "  leaklight import pwnedpasswords/\n" +
			"  leaklight import pwnedpasswords.txt\n" +
			"  zcat pwnedpasswords.txt.gz | leaklight import /dev/stdin",
		Args: cobra.ExactArgs(1),
		RunE: runWithDatabase(runImport),
	}
}

func runImport(command invocation) error {
	store := corpus.NewStore(command.db)
	reporter := &progressReporter{output: command.ErrOrStderr()}
	result, importErr := importer.ImportPath(command.Context(), store, command.arguments[0], reporter)
	if errors.Is(importErr, context.Canceled) {
		importErr = errImportInterrupted
	}

	output := command.OutOrStdout()
	printLine(output, "Ranges imported: %d (%d hashes)", result.ImportedRangeCount, result.ImportedHashCount)
	statistics, err := store.GetStatistics(context.WithoutCancel(command.Context()))
	if err != nil {
		return errors.Join(importErr, err)
	}
	printLine(output, "Ranges stored:   %d of %d (%d missing)",
		statistics.RangeCount, hashrange.PrefixCount, hashrange.PrefixCount-statistics.RangeCount)
	return importErr
}
