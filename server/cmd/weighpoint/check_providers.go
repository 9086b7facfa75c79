package main

import "github.com/spf13/cobra"

func newCheckProvidersCommand() *cobra.Command { return &cobra.Command{Use: "check-providers"} }
