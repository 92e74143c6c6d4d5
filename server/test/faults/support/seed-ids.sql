-- Related records of the development seed, named like the parameters that take them. $1 is the time.
with player as (
  select children.id as child_id, parent_id, team_id, competition_id, teams.coach_id
  from children
  join user_profiles on user_profiles.id = parent_id
  join team_members on child_id = children.id and ended_at is null
  join teams on teams.id = team_id
  join competitions on competitions.id = competition_id
  where email = 'priya@example.com' and first_name = 'Anika' and end_date >= $1::timestamptz
), squad as (
  select classes.*, enrolments.id as enrolment_id
  from player
  join enrolments on enrolments.child_id = player.child_id and status = 'active'
  join classes on classes.id = class_id and classes.coach_id = player.coach_id
  order by enrolments.start_date
  limit 1
), team_matches as (
  select matches.* from matches, player where team_id in (home_team_id, away_team_id)
)
select
  parent_id as "parentId",
  child_id as "childId",
  player.coach_id as "coachId",
  player.coach_id as "userId",
  (select id from user_profiles where email = 'jo@example.com') as "adminId",
  team_id as "teamId",
  team_id as "homeTeamId",
  (select id from teams where competition_id = player.competition_id and id <> team_id order by name limit 1) as "awayTeamId",
  competition_id as "competitionId",
  (select id from team_matches where status = 'scheduled' order by starts_at limit 1) as "matchId",
  (select id from team_matches where status = 'final' order by starts_at limit 1) as "finalMatchId",
  (select id from matches where status = 'live' order by starts_at limit 1) as "liveMatchId",
  (select id from venues order by name limit 1) as "venueId",
  squad.id as "classId",
  squad.id as "audienceId",
  enrolment_id as "enrolmentId",
  term_id as "termId",
  term_id as "sourceTermId",
  (select id from terms order by start_date desc limit 1) as "nextTermId",
  program_id as "programId",
  (select id from levels where program_id = squad.program_id and name = 'Junior') as "levelId",
  (select skills.id from skills join levels on levels.id = level_id where program_id = squad.program_id and levels.name = 'Junior' order by skills."order" limit 1) as "skillId",
  (select id from class_sessions where class_id = squad.id and session_date > $1::timestamptz::date + 1 order by session_date limit 1) as "sessionId",
  (select id from class_sessions where class_id = squad.id and session_date <= $1::timestamptz::date + 1 order by session_date desc limit 1) as "pastSessionId",
  (select id from invoices where enrolment_id = squad.enrolment_id) as "invoiceId",
  (select id from camps where title = 'Water polo camp' order by start_date desc limit 1) as "campId",
  (select id from news_posts order by sequence desc limit 1) as "postId",
  (select image_id from news_posts where image_id is not null order by sequence limit 1) as "imageId",
  (select id from events order by starts_at desc limit 1) as "eventId",
  (select id from notifications where user_id = parent_id order by sequence limit 1) as "notificationId"
from player, squad;
