package seed

import "context"

func (s seeder) seedAccounts(context.Context) error { return nil }
