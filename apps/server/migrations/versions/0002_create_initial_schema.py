"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "club",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("search_city", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club")),
        sa.UniqueConstraint(
            "search_name", "search_city", name=op.f("uq_club_search_name_search_city")
        ),
    )
    op.create_index(
        "ix_club_search_text",
        "club",
        ["search_name", "search_city"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops", "search_city": "gin_trgm_ops"},
    )
    op.create_table(
        "discarded_photo",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("delete_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_discarded_photo")),
    )
    op.create_index(
        op.f("ix_discarded_photo_delete_at"), "discarded_photo", ["delete_at"], unique=False
    )
    op.create_table(
        "invite_opt_out",
        sa.Column("address_digest", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("address_digest", name=op.f("pk_invite_opt_out")),
    )
    op.create_table(
        "pending_refresh_token",
        sa.Column("id_token_digest", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id_token_digest", name=op.f("pk_pending_refresh_token")),
    )
    op.create_index(
        op.f("ix_pending_refresh_token_expires_at"),
        "pending_refresh_token",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", "subject", name=op.f("pk_rate_limit_counter")),
    )
    op.create_index(
        op.f("ix_rate_limit_counter_expires_at"), "rate_limit_counter", ["expires_at"], unique=False
    )
    op.create_table(
        "rating_bucket",
        sa.Column(
            "scope",
            sa.Enum(
                "global", "category", "season", name="ratingscope", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("scope_ref", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("player_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("scope", "scope_ref", "rating", name=op.f("pk_rating_bucket")),
    )
    op.create_table(
        "used_nonce",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_used_nonce")),
    )
    op.create_index(op.f("ix_used_nonce_expires_at"), "used_nonce", ["expires_at"], unique=False)
    op.create_table(
        "player",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("account", "guest", "former", name="playerkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("level", sa.Double(), nullable=True),
        sa.Column(
            "hand",
            sa.Enum("right", "left", name="hand", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "style",
            sa.Enum("drive", "backhand", "both", name="playingstyle", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("home_club_id", sa.Uuid(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("guest_league_id", sa.Uuid(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("es", "en", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("reminder_minutes", sa.Integer(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("email_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_club_id"], ["club.id"], name=op.f("fk_player_home_club_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_player")),
    )
    op.create_index(op.f("ix_player_guest_league_id"), "player", ["guest_league_id"], unique=False)
    op.create_index(op.f("ix_player_home_club_id"), "player", ["home_club_id"], unique=False)
    op.create_index(
        "ix_player_photo_key",
        "player",
        ["photo_key"],
        unique=True,
        postgresql_where=sa.text("photo_key IS NOT NULL"),
    )
    op.create_index(
        "ix_player_rare_search_name",
        "player",
        ["search_name", "id"],
        unique=False,
        postgresql_where=sa.text("search_name ~ '[^a-z0-9 ]'"),
    )
    op.create_index(
        "ix_player_search_name",
        "player",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index("ix_player_search_name_id", "player", ["search_name", "id"], unique=False)
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_auth_session_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_session_player_id"), "auth_session", ["player_id"], unique=False)
    op.create_table(
        "block",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["player.id"], name=op.f("fk_block_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["player.id"], name=op.f("fk_block_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_blocked_id"), "block", ["blocked_id"], unique=False)
    op.create_table(
        "friendship",
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "accepted", name="friendshipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["addressee_id"], ["player.id"], name=op.f("fk_friendship_addressee_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["player.id"], name=op.f("fk_friendship_requester_id")
        ),
        sa.PrimaryKeyConstraint("requester_id", "addressee_id", name=op.f("pk_friendship")),
    )
    op.create_index(
        op.f("ix_friendship_addressee_id"), "friendship", ["addressee_id"], unique=False
    )
    op.create_table(
        "identity",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["player_id"], ["player.id"], name=op.f("fk_identity_player_id")),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identity")),
    )
    op.create_index(op.f("ix_identity_player_id"), "identity", ["player_id"], unique=False)
    op.create_table(
        "league",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("private", "public", name="leaguevisibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("requires_approval", sa.Boolean(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("men", "women", "mixed", "open", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=True),
        sa.Column("public_standings_token", sa.Text(), nullable=True),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["admin_id"], ["player.id"], name=op.f("fk_league_admin_id")),
        sa.ForeignKeyConstraint(
            ["club_id"], ["club.id"], name=op.f("fk_league_club_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_league")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_league_invite_code")),
        sa.UniqueConstraint(
            "public_standings_token", name=op.f("uq_league_public_standings_token")
        ),
    )
    op.create_index(op.f("ix_league_admin_id"), "league", ["admin_id"], unique=False)
    op.create_index(
        "ix_league_browse_order", "league", ["visibility", "search_name", "id"], unique=False
    )
    op.create_index(op.f("ix_league_club_id"), "league", ["club_id"], unique=False)
    op.create_index(
        "ix_league_search_name_trigram",
        "league",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "player_rating",
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "global", "category", "season", name="ratingscope", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("scope_ref", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("played", sa.Integer(), nullable=False),
        sa.Column("won", sa.Integer(), nullable=False),
        sa.Column("game_difference", sa.Integer(), nullable=False),
        sa.Column("recent_form", postgresql.ARRAY(sa.Boolean(), dimensions=1), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"],
            ["player.id"],
            name=op.f("fk_player_rating_player_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("player_id", "scope", "scope_ref", name=op.f("pk_player_rating")),
    )
    op.create_index(
        "ix_player_rating_ranking",
        "player_rating",
        ["scope", "scope_ref", "rating", "player_id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_table(
        "queued_email",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("unsubscribe_url", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["player.id"], name=op.f("fk_queued_email_actor_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["player.id"], name=op.f("fk_queued_email_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_email")),
    )
    op.create_index(op.f("ix_queued_email_actor_id"), "queued_email", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_queued_email_next_attempt_at"), "queued_email", ["next_attempt_at"], unique=False
    )
    op.create_index(
        op.f("ix_queued_email_recipient_id"), "queued_email", ["recipient_id"], unique=False
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("player", "league", "club", name="reporttarget", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "offensive",
                "harassment",
                "impersonation",
                "false_results",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["reporter_id"], ["player.id"], name=op.f("fk_report_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
    )
    op.create_index(
        "ix_report_open_order",
        "report",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)
    op.create_index(
        "uq_report_open_per_reporter",
        "report",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "guest_claim",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column("claimant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["claimant_id"], ["player.id"], name=op.f("fk_guest_claim_claimant_id")
        ),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["player.id"], name=op.f("fk_guest_claim_guest_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["league_id"], ["league.id"], name=op.f("fk_guest_claim_league_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_claim")),
        sa.UniqueConstraint(
            "league_id", "claimant_id", name=op.f("uq_guest_claim_league_id_claimant_id")
        ),
    )
    op.create_index(
        op.f("ix_guest_claim_claimant_id"), "guest_claim", ["claimant_id"], unique=False
    )
    op.create_index(op.f("ix_guest_claim_guest_id"), "guest_claim", ["guest_id"], unique=False)
    op.create_table(
        "membership",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("was_removed", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["league_id"], ["league.id"], name=op.f("fk_membership_league_id")),
        sa.ForeignKeyConstraint(["player_id"], ["player.id"], name=op.f("fk_membership_player_id")),
        sa.PrimaryKeyConstraint("league_id", "player_id", name=op.f("pk_membership")),
    )
    op.create_index(
        "ix_membership_league_status",
        "membership",
        ["league_id", "status", "joined_at", "player_id"],
        unique=False,
    )
    op.create_index(op.f("ix_membership_player_id"), "membership", ["player_id"], unique=False)
    op.create_table(
        "season",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "closed", name="seasonstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("champion_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["champion_id"], ["player.id"], name=op.f("fk_season_champion_id")),
        sa.ForeignKeyConstraint(["league_id"], ["league.id"], name=op.f("fk_season_league_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_season")),
        sa.UniqueConstraint("league_id", "number", name=op.f("uq_season_league_id_number")),
    )
    op.create_index(op.f("ix_season_champion_id"), "season", ["champion_id"], unique=False)
    op.create_index(
        "uq_season_active_per_league",
        "season",
        ["league_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "match_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("has_created_season", sa.Boolean(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id"], ["league.id"], name=op.f("fk_match_import_league_id")
        ),
        sa.ForeignKeyConstraint(
            ["season_id"], ["season.id"], name=op.f("fk_match_import_season_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_import")),
    )
    op.create_index(op.f("ix_match_import_season_id"), "match_import", ["season_id"], unique=False)
    op.create_index(
        "ix_match_import_timeline", "match_import", ["league_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "season_member",
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_season_member_player_id")
        ),
        sa.ForeignKeyConstraint(
            ["season_id"],
            ["season.id"],
            name=op.f("fk_season_member_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("season_id", "player_id", name=op.f("pk_season_member")),
    )
    op.create_index(
        op.f("ix_season_member_player_id"), "season_member", ["player_id"], unique=False
    )
    op.create_table(
        "match",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "pending",
                "confirmed",
                "disputed",
                "cancelled",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=True),
        sa.Column("season_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum("men", "women", "mixed", "open", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("organiser_id", sa.Uuid(), nullable=True),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "winner", sa.Enum("A", "B", name="team", native_enum=False, length=32), nullable=True
        ),
        sa.Column("game_difference", sa.SmallInteger(), nullable=False),
        sa.Column("logged_by_id", sa.Uuid(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("auto_confirms_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_by_id", sa.Uuid(), nullable=True),
        sa.Column("is_auto_confirmed", sa.Boolean(), nullable=False),
        sa.Column("counted_scopes", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("disputed_by_id", sa.Uuid(), nullable=True),
        sa.Column("dispute_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["club_id"], ["club.id"], name=op.f("fk_match_club_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["confirmed_by_id"], ["player.id"], name=op.f("fk_match_confirmed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["disputed_by_id"], ["player.id"], name=op.f("fk_match_disputed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["import_id"], ["match_import.id"], name=op.f("fk_match_import_id")
        ),
        sa.ForeignKeyConstraint(["league_id"], ["league.id"], name=op.f("fk_match_league_id")),
        sa.ForeignKeyConstraint(
            ["logged_by_id"], ["player.id"], name=op.f("fk_match_logged_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["organiser_id"], ["player.id"], name=op.f("fk_match_organiser_id")
        ),
        sa.ForeignKeyConstraint(["season_id"], ["season.id"], name=op.f("fk_match_season_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match")),
    )
    op.create_index(
        "ix_match_auto_confirms_at",
        "match",
        ["auto_confirms_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_match_confirmed_by_id",
        "match",
        ["confirmed_by_id"],
        unique=False,
        postgresql_where=sa.text("confirmed_by_id IS NOT NULL"),
    )
    op.create_index(
        "ix_match_disputed_by_id",
        "match",
        ["disputed_by_id"],
        unique=False,
        postgresql_where=sa.text("disputed_by_id IS NOT NULL"),
    )
    op.create_index(
        "ix_match_import_id",
        "match",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.create_index(
        "ix_match_league_open",
        "match",
        ["league_id", "scheduled_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'pending', 'disputed')"),
    )
    op.create_index(
        "ix_match_logged_by_id",
        "match",
        ["logged_by_id"],
        unique=False,
        postgresql_where=sa.text("logged_by_id IS NOT NULL"),
    )
    op.create_index(
        "ix_match_organiser_id",
        "match",
        ["organiser_id"],
        unique=False,
        postgresql_where=sa.text("organiser_id IS NOT NULL"),
    )
    op.create_index(
        "ix_match_season_timeline",
        "match",
        ["season_id", "played_at", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "player_alias",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("has_created_guest", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["match_import.id"],
            name=op.f("fk_player_alias_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_player_alias_player_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("import_id", "search_name", name=op.f("pk_player_alias")),
    )
    op.create_index(op.f("ix_player_alias_player_id"), "player_alias", ["player_id"], unique=False)
    op.create_table(
        "match_player",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("slot", sa.SmallInteger(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column(
            "response",
            sa.Enum(
                "invited",
                "accepted",
                "declined",
                name="invitationresponse",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("slot BETWEEN 0 AND 3", name=op.f("ck_match_player_slot_range")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["match.id"], name=op.f("fk_match_player_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_match_player_player_id")
        ),
        sa.PrimaryKeyConstraint("match_id", "slot", name=op.f("pk_match_player")),
        sa.UniqueConstraint(
            "match_id", "player_id", name=op.f("uq_match_player_match_id_player_id")
        ),
    )
    op.create_index(
        "ix_match_player_timeline",
        "match_player",
        ["player_id", "played_at", "match_id"],
        unique=False,
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "match_pending",
                "match_confirmed",
                "match_disputed",
                "match_deleted",
                "match_invitation",
                "match_changed",
                "match_cancelled",
                "match_replaced",
                "match_reminder",
                "invitation_accepted",
                "invitation_declined",
                "slot_taken",
                "friend_request",
                "friend_accepted",
                "league_request",
                "league_approved",
                "admin_transferred",
                "season_started",
                "guest_claim_requested",
                "guest_claim_approved",
                "guest_claim_rejected",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("league_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["player.id"], name=op.f("fk_notification_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["league_id"], ["league.id"], name=op.f("fk_notification_league_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["match.id"], name=op.f("fk_notification_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["player.id"], name=op.f("fk_notification_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(op.f("ix_notification_actor_id"), "notification", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notification_created_at"), "notification", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notification_email_due_at",
        "notification",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_feed", "notification", ["recipient_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_notification_league_id"), "notification", ["league_id"], unique=False)
    op.create_index(op.f("ix_notification_match_id"), "notification", ["match_id"], unique=False)
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "rating_change",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "global", "category", "season", name="ratingscope", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("slot", sa.SmallInteger(), nullable=False),
        sa.Column("scope_ref", sa.Text(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_win", sa.Boolean(), nullable=False),
        sa.Column("game_difference", sa.SmallInteger(), nullable=False),
        sa.Column("rating_before", sa.Integer(), nullable=False),
        sa.Column("delta", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["match.id"], name=op.f("fk_rating_change_match_id")),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_rating_change_player_id")
        ),
        sa.PrimaryKeyConstraint("match_id", "scope", "slot", name=op.f("pk_rating_change")),
    )
    op.create_index(
        "ix_rating_change_timeline",
        "rating_change",
        ["player_id", "scope", "scope_ref", "played_at", "match_created_at", "match_id"],
        unique=False,
    )
    op.create_table(
        "reminder",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fire_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent", sa.Boolean(), nullable=False),
        sa.Column("acknowledged_session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_session_id"],
            ["auth_session.id"],
            name=op.f("fk_reminder_acknowledged_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["match.id"], name=op.f("fk_reminder_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["player_id"], ["player.id"], name=op.f("fk_reminder_player_id")),
        sa.PrimaryKeyConstraint("match_id", "player_id", name=op.f("pk_reminder")),
    )
    op.create_index(
        op.f("ix_reminder_acknowledged_session_id"),
        "reminder",
        ["acknowledged_session_id"],
        unique=False,
    )
    op.create_index(
        "ix_reminder_due",
        "reminder",
        ["fire_at"],
        unique=False,
        postgresql_where=sa.text("NOT sent"),
    )
    op.create_index(
        "ix_reminder_player_schedule", "reminder", ["player_id", "scheduled_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index("ix_reminder_player_schedule", table_name="reminder")
    op.drop_index("ix_reminder_due", table_name="reminder", postgresql_where=sa.text("NOT sent"))
    op.drop_index(op.f("ix_reminder_acknowledged_session_id"), table_name="reminder")
    op.drop_table("reminder")
    op.drop_index("ix_rating_change_timeline", table_name="rating_change")
    op.drop_table("rating_change")
    op.drop_index(
        "ix_notification_unread",
        table_name="notification",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notification_match_id"), table_name="notification")
    op.drop_index(op.f("ix_notification_league_id"), table_name="notification")
    op.drop_index("ix_notification_feed", table_name="notification")
    op.drop_index(
        "ix_notification_email_due_at",
        table_name="notification",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notification_created_at"), table_name="notification")
    op.drop_index(op.f("ix_notification_actor_id"), table_name="notification")
    op.drop_table("notification")
    op.drop_index("ix_match_player_timeline", table_name="match_player")
    op.drop_table("match_player")
    op.drop_index(op.f("ix_player_alias_player_id"), table_name="player_alias")
    op.drop_table("player_alias")
    op.drop_index("ix_match_season_timeline", table_name="match")
    op.drop_index(
        "ix_match_organiser_id",
        table_name="match",
        postgresql_where=sa.text("organiser_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_match_logged_by_id",
        table_name="match",
        postgresql_where=sa.text("logged_by_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_match_league_open",
        table_name="match",
        postgresql_where=sa.text("status IN ('scheduled', 'pending', 'disputed')"),
    )
    op.drop_index(
        "ix_match_import_id", table_name="match", postgresql_where=sa.text("import_id IS NOT NULL")
    )
    op.drop_index(
        "ix_match_disputed_by_id",
        table_name="match",
        postgresql_where=sa.text("disputed_by_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_match_confirmed_by_id",
        table_name="match",
        postgresql_where=sa.text("confirmed_by_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_match_auto_confirms_at",
        table_name="match",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("match")
    op.drop_index(op.f("ix_season_member_player_id"), table_name="season_member")
    op.drop_table("season_member")
    op.drop_index("ix_match_import_timeline", table_name="match_import")
    op.drop_index(op.f("ix_match_import_season_id"), table_name="match_import")
    op.drop_table("match_import")
    op.drop_index(
        "uq_season_active_per_league",
        table_name="season",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_season_champion_id"), table_name="season")
    op.drop_table("season")
    op.drop_index(op.f("ix_membership_player_id"), table_name="membership")
    op.drop_index("ix_membership_league_status", table_name="membership")
    op.drop_table("membership")
    op.drop_index(op.f("ix_guest_claim_guest_id"), table_name="guest_claim")
    op.drop_index(op.f("ix_guest_claim_claimant_id"), table_name="guest_claim")
    op.drop_table("guest_claim")
    op.drop_index(
        "uq_report_open_per_reporter",
        table_name="report",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_report_reporter_id"), table_name="report")
    op.drop_index(
        "ix_report_open_order", table_name="report", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_table("report")
    op.drop_index(op.f("ix_queued_email_recipient_id"), table_name="queued_email")
    op.drop_index(op.f("ix_queued_email_next_attempt_at"), table_name="queued_email")
    op.drop_index(op.f("ix_queued_email_actor_id"), table_name="queued_email")
    op.drop_table("queued_email")
    op.drop_index(
        "ix_player_rating_ranking",
        table_name="player_rating",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_table("player_rating")
    op.drop_index(
        "ix_league_search_name_trigram",
        table_name="league",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_league_club_id"), table_name="league")
    op.drop_index("ix_league_browse_order", table_name="league")
    op.drop_index(op.f("ix_league_admin_id"), table_name="league")
    op.drop_table("league")
    op.drop_index(op.f("ix_identity_player_id"), table_name="identity")
    op.drop_table("identity")
    op.drop_index(op.f("ix_friendship_addressee_id"), table_name="friendship")
    op.drop_table("friendship")
    op.drop_index(op.f("ix_block_blocked_id"), table_name="block")
    op.drop_table("block")
    op.drop_index(op.f("ix_auth_session_player_id"), table_name="auth_session")
    op.drop_index(op.f("ix_auth_session_expires_at"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_index("ix_player_search_name_id", table_name="player")
    op.drop_index(
        "ix_player_search_name",
        table_name="player",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_player_rare_search_name",
        table_name="player",
        postgresql_where=sa.text("search_name ~ '[^a-z0-9 ]'"),
    )
    op.drop_index(
        "ix_player_photo_key",
        table_name="player",
        postgresql_where=sa.text("photo_key IS NOT NULL"),
    )
    op.drop_index(op.f("ix_player_home_club_id"), table_name="player")
    op.drop_index(op.f("ix_player_guest_league_id"), table_name="player")
    op.drop_table("player")
    op.drop_index(op.f("ix_used_nonce_expires_at"), table_name="used_nonce")
    op.drop_table("used_nonce")
    op.drop_table("rating_bucket")
    op.drop_index(op.f("ix_rate_limit_counter_expires_at"), table_name="rate_limit_counter")
    op.drop_table("rate_limit_counter")
    op.drop_index(op.f("ix_pending_refresh_token_expires_at"), table_name="pending_refresh_token")
    op.drop_table("pending_refresh_token")
    op.drop_table("invite_opt_out")
    op.drop_index(op.f("ix_discarded_photo_delete_at"), table_name="discarded_photo")
    op.drop_table("discarded_photo")
    op.drop_index(
        "ix_club_search_text",
        table_name="club",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops", "search_city": "gin_trgm_ops"},
    )
    op.drop_table("club")
