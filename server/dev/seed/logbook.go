package seed

import "context"

func (s seeder) seedLogbook(context.Context) error { return nil }
