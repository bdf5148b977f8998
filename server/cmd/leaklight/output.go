package main

import (
	"fmt"
	"io"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// printLine is like fmt.Fprintf, with thousands separators and a trailing newline.
func printLine(output io.Writer, format string, arguments ...any) {
	fmt.Fprintln(output, message.NewPrinter(language.English).Sprintf(format, arguments...))
}
