package seed

import "context"

func (s seeder) seedTournaments(context.Context) error { return nil }
