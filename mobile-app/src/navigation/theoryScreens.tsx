import { Stack } from './routes';
import { DownloadsScreen } from '../screens/student/downloads/DownloadsScreen';
import { FilmScreen } from '../screens/student/films/FilmScreen';
import { FilmsScreen } from '../screens/student/films/FilmsScreen';
import { SignScreen } from '../screens/student/signs/SignScreen';
import { SignsScreen } from '../screens/student/signs/SignsScreen';
import { ChapterScreen } from '../screens/student/theory/ChapterScreen';
import { CourseSearchScreen } from '../screens/student/theory/CourseSearchScreen';

export const theoryScreens = (
  <Stack.Group>
    <Stack.Screen name="Chapter" component={ChapterScreen} />
    <Stack.Screen name="CourseSearch" component={CourseSearchScreen} />
    <Stack.Screen name="Downloads" component={DownloadsScreen} />
    <Stack.Screen name="Film" component={FilmScreen} />
    <Stack.Screen name="Films" component={FilmsScreen} />
    <Stack.Screen name="Sign" component={SignScreen} />
    <Stack.Screen name="Signs" component={SignsScreen} />
  </Stack.Group>
);
